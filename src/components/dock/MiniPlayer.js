import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppModel, usePlaybackState } from '../../context/appModel.js';
import { useClipState } from '../../context/useClipState.js';
import { useIsNarrow } from '../../context/useIsNarrow.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';
import { AppText } from '../AppText.js';
import { Lotus } from '../art/Lotus.js';
import { ClipStateIcon } from '../playback/ClipStateIcon.js';
import { PlayPauseButton } from '../playback/PlayPauseButton.js';
import { SeekButton } from '../playback/SeekButton.js';
import { ProgressBar } from '../ProgressBar.js';
import { Touchable } from '../Touchable.js';

// A component of its own, so that a progress event re-renders nothing else.
function ClipProgress() {
  const { offsetMs, durationMs } = useStore(useAppModel().playback.progress);
  const percent = durationMs > 0 ? Math.min(100, (100 * offsetMs) / durationMs) : 0;
  return <ProgressBar percent={percent} height={3} trackColor="onPrimaryTrack" style={styles.progress} />;
}

export function MiniPlayer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { verseId, mood, voice } = usePlaybackState();
  const clipState = useClipState(verseId, voice);
  const isNarrow = useIsNarrow();
  const title = t('common.verse', { verseId });
  const voiceName = t(`player.voice.${voice}`);
  const subtitle = mood && !isNarrow ? `${t(`moods.${mood}`)} · ${voiceName}` : voiceName;

  return (
    <View style={styles.player}>
      <Touchable
        aria-label={`${t('player.open')}. ${title}, ${subtitle}, ${t(`player.clipState.${clipState}`)}`}
        onPress={() => navigation.navigate('Player')}
        style={styles.summary}
      >
        {!isNarrow && (
          <Lotus width={36} strokeColor={colors.onPrimaryAccent} fillColor={colors.primaryDark} />
        )}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText face="semibold" color="onPrimary" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            <ClipStateIcon clipState={clipState} size={15} color="onPrimaryMuted" />
          </View>
          <AppText variant="caption" color="onPrimaryMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      <SeekButton />
      <PlayPauseButton size={44} />
      <SeekButton isForward />
      <ClipProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.primaryDark,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  progress: { position: 'absolute', bottom: 0, left: spacing.lg, right: spacing.lg },
});
