import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing.js';

const HALF_GAP = spacing.sm / 2;

/** Lays `children` out in `columnCount` equal columns. */
export function Grid({ columnCount, children, ...viewProps }) {
  // Rounded down, because a row whose widths add up to slightly over 100% would wrap.
  const width = `${Math.floor(10_000 / columnCount) / 100}%`;
  return (
    <View style={styles.grid} {...viewProps}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
