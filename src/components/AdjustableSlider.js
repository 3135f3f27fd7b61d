import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/layout.js';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider that screen readers announce as `valueText` and adjust through `onAdjust(1 or -1)`. */
export function AdjustableSlider({ label, valueText, onAdjust, style, ...sliderProps }) {
  return (
    <View
      accessible
      // iOS does not give role="slider" the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(
        (100 * (sliderProps.value - sliderProps.minimumValue)) /
          (sliderProps.maximumValue - sliderProps.minimumValue),
      )}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)}
      style={style}
    >
      <View aria-hidden>
        <Slider tapToSeek style={styles.slider} {...sliderProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
