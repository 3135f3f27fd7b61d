import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppModel, usePlaybackState } from '../../context/appModel.js';
import { selectIsAudioActive } from '../../stores/playbackSelectors.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';

/** With `isFilled` it is a gold disc of diameter `size`. `playLabel` and `onPlay` replace resuming. */
export function PlayPauseButton({ size, isFilled = false, playLabel, onPlay, style }) {
  const { t } = useTranslation();
  const { playback } = useAppModel();
  const isActive = usePlaybackState(selectIsAudioActive);
  const isLoading = usePlaybackState(({ status }) => status === 'loading');
  const color = isFilled ? 'primaryDark' : 'onPrimary';
  const pauseLabel = t(isLoading ? 'player.loading' : 'player.pause');
  const startPlayback = onPlay ?? playback.resume;

  return (
    <Touchable
      aria-label={isActive ? pauseLabel : (playLabel ?? t('player.play'))}
      onPress={() => (isActive ? playback.pause() : startPlayback())}
      style={[styles.button, { width: size, height: size }, isFilled && styles.filled, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name={isActive ? 'pause' : 'play'} size={Math.max(32, size * 0.56)} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  filled: { backgroundColor: colors.onPrimaryAccent },
});
