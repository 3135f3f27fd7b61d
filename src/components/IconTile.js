import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { radii } from '../theme/radii.js';
import { Icon } from './Icon.js';

/** A tinted tile that holds the icon named `icon`, or `children`. */
export function IconTile({ icon, size = 40, isRound = false, children }) {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: isRound ? radii.pill : radii.md }]}>
      {children ?? <Icon name={icon} size={Math.round(size * 0.55)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint },
});
