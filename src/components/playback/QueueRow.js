import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlaybackState, useSetting } from '../../context/appModel.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { useClipState } from '../../context/useClipState.js';
import { getMeaning, getVerse } from '../../data/verses.js';
import { selectIsCurrentVerse } from '../../stores/playbackSelectors.js';
import { colors } from '../../theme/colors.js';
import { spacing } from '../../theme/spacing.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';
import { VerseTag } from '../VerseTag.js';
import { ClipStateIcon } from './ClipStateIcon.js';

/** One verse of the queue of `mood`: its first line, the start of its meaning and its cache state. */
export function QueueRow({ verseId, mood, meaningLineCount, onPress, style }) {
  const { t } = useTranslation();
  const verse = getVerse(verseId);
  const meaning = getMeaning(verse, useLanguage());
  const clipState = useClipState(verseId, useSetting('voice'));
  const isCurrent = usePlaybackState((state) => selectIsCurrentVerse(state, { verseId, mood }));
  const stateLabel = t(isCurrent ? 'player.nowPlaying' : `player.clipState.${clipState}`);

  return (
    <Touchable
      aria-label={`${t('common.verse', { verseId })}, ${stateLabel}. ${meaning}`}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow, style]}
    >
      <VerseTag verseId={verseId} />
      <View style={styles.text}>
        <AppText variant="rowTitle" face="regular" numberOfLines={1}>
          {verse.lines[0]}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={meaningLineCount}>
          {meaning}
        </AppText>
      </View>
      {isCurrent ? <Icon name="volume-high" size={20} /> : <ClipStateIcon clipState={clipState} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  currentRow: { backgroundColor: colors.accentTint },
  text: { flex: 1 },
});
