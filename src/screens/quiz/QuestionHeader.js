import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { LanguageToggle } from '../../components/LanguageToggle.js';
import { useAppModel, usePlaybackState } from '../../context/appModel.js';
import { useIsNarrow } from '../../context/useIsNarrow.js';
import { selectIsAudioActive } from '../../stores/playbackSelectors.js';
import { colors } from '../../theme/colors.js';
import { contentColumn } from '../../theme/layout.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';

function getSegmentColor({ answers, index }, questionIndex) {
  const answer = answers[questionIndex];
  if (answer) return answer.isCorrect ? colors.success : colors.error;
  return questionIndex === index ? colors.accent : colors.separator;
}

/** A question needs the mini player's room, so recitation that is still playing gets a pause button here. */
export function QuestionHeader({ session, onClose, children }) {
  const { t } = useTranslation();
  const { playback } = useAppModel();
  const isAudioActive = usePlaybackState(selectIsAudioActive);
  const isNarrow = useIsNarrow();
  const { mode, chapter, index, questions } = session;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton icon="close" label={t('quiz.leave.open')} onPress={onClose} style={styles.closeButton} />
        <View style={styles.titles}>
          <AppText
            variant={isNarrow ? 'control' : 'rowTitle'}
            face="semibold"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`quiz.modes.${mode}`, { chapter })}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {t('quiz.question.position', { number: index + 1, total: questions.length })}
          </AppText>
        </View>
        {isAudioActive && (
          <IconButton
            icon="pause-circle"
            color="primary"
            label={t('player.pause')}
            onPress={playback.pause}
          />
        )}
        <LanguageToggle />
      </View>
      <View style={styles.segments}>
        {questions.map(({ key }, questionIndex) => (
          <View
            key={key}
            style={[styles.segment, { backgroundColor: getSegmentColor(session, questionIndex) }]}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  closeButton: { marginLeft: -spacing.md },
  titles: { flex: 1 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.pill },
});
