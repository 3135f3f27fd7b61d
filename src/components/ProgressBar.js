import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { radii } from '../theme/radii.js';

/** A decorative bar; the text beside it carries the value for screen readers. */
export function ProgressBar({ percent, height = 4, trackColor = 'separator', fillColor = 'accent', style }) {
  return (
    <View style={[styles.track, { height, backgroundColor: colors[trackColor] }, style]}>
      <View style={{ width: `${percent}%`, height, backgroundColor: colors[fillColor] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.pill },
});
