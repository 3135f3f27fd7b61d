import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { Mandala } from './Mandala.js';

const CENTER_RATIO = 0.42;

/** A mandala with `children` at its centre. */
export function Medallion({ size, children }) {
  const centerSize = size * CENTER_RATIO;
  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Mandala size={size} opacity={0.5} hasCenter={false} />
      </View>
      <View style={[styles.centered, styles.center, { minWidth: centerSize, minHeight: centerSize }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  center: { borderRadius: radii.pill, backgroundColor: colors.accentTint },
});
