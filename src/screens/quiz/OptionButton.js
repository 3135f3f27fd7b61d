import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { parseQuestionKey } from '../../engine/quiz/questionKey.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';
import { describeOption } from './questionText.js';
import { VerseLines } from './VerseLines.js';

const APPEARANCES = {
  open: { background: 'surface', border: 'border', content: 'textPrimary', icon: 'circle-outline' },
  unchosen: {
    background: 'screenBackground',
    border: 'separator',
    content: 'textMuted',
    icon: 'circle-outline',
  },
  removed: {
    background: 'screenBackground',
    border: 'separator',
    content: 'textMuted',
    icon: 'minus-circle',
  },
  correct: { background: 'successTint', border: 'success', content: 'success', icon: 'check-circle' },
  wrong: { background: 'errorTint', border: 'error', content: 'error', icon: 'close-circle' },
};

const SPOKEN_STATES = ['correct', 'wrong', 'removed'];

/** `state` is a key of `APPEARANCES`. An option keeps its size in every state, so nothing moves on a tap. */
export function OptionButton({ questionKey, option, state, language, ...touchableProps }) {
  const { t } = useTranslation(undefined, { lng: language });
  const { text, detail, padas } = describeOption(questionKey, option, language, t);
  const { background, border, content, icon } = APPEARANCES[state];
  const isLong = parseQuestionKey(questionKey).kind === 'meaning';
  const stateLabel = SPOKEN_STATES.includes(state) && t(`quiz.question.optionStates.${state}`);
  const textStyle = state === 'removed' && styles.struck;

  return (
    <Touchable
      testID="quiz-option"
      aria-label={[text, detail, stateLabel].filter(Boolean).join(', ')}
      accessibilityLanguage={language}
      disabled={state !== 'open'}
      style={[styles.option, { backgroundColor: colors[background], borderColor: colors[border] }]}
      {...touchableProps}
    >
      <View style={styles.text}>
        {padas ? (
          <VerseLines padas={padas} language={language} color={content} textStyle={textStyle} />
        ) : (
          <AppText variant={isLong ? 'body' : 'rowTitle'} face="regular" color={content} style={textStyle}>
            {text}
          </AppText>
        )}
        {detail && (
          <AppText variant="control" color={state === 'open' ? 'textMuted' : content} style={textStyle}>
            {detail}
          </AppText>
        )}
      </View>
      <Icon name={icon} size={24} color={border} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
