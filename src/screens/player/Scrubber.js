import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AdjustableSlider } from '../../components/AdjustableSlider.js';
import { AppText } from '../../components/AppText.js';
import { useAppModel } from '../../context/appModel.js';
import { formatDuration } from '../../i18n/formatters.js';
import { colors } from '../../theme/colors.js';
import { spacing } from '../../theme/spacing.js';

const ADJUST_STEP_MS = 5000;

export function Scrubber() {
  const { t } = useTranslation();
  const { playback } = useAppModel();
  const { offsetMs, durationMs } = useStore(playback.progress);
  // During a drag the thumb and the elapsed time follow the finger and ignore progress events.
  const [dragOffsetMs, setDragOffsetMs] = useState(null);
  const isDurationKnown = durationMs > 0;
  const displayedOffsetMs = dragOffsetMs ?? offsetMs;
  const elapsed = formatDuration(displayedOffsetMs);
  const total = isDurationKnown ? formatDuration(durationMs) : '–:––';

  function finishDrag(targetOffsetMs) {
    playback.seekTo(targetOffsetMs);
    setDragOffsetMs(null);
  }

  return (
    <View>
      <AdjustableSlider
        label={t('player.scrubber')}
        valueText={t('player.elapsed', { elapsed, total })}
        onAdjust={(direction) => playback.seekBy(direction * ADJUST_STEP_MS)}
        disabled={!isDurationKnown}
        value={isDurationKnown ? displayedOffsetMs : 0}
        minimumValue={0}
        maximumValue={Math.max(durationMs, 1)}
        onSlidingStart={setDragOffsetMs}
        onValueChange={(value) => setDragOffsetMs((current) => (current === null ? null : value))}
        onSlidingComplete={finishDrag}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.onPrimaryTrack}
        thumbTintColor={colors.onPrimaryAccent}
      />
      <View style={styles.times} aria-hidden>
        <AppText variant="caption" color="onPrimaryMuted">
          {elapsed}
        </AppText>
        <AppText variant="caption" color="onPrimaryMuted">
          {total}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
});
