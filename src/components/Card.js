import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { radii } from '../theme/radii.js';
import { shadows } from '../theme/shadows.js';

export function Card({ style, ...viewProps }) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** A card whose children are rows with a hairline between them. */
export function RowGroup({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  separator: { height: 1, backgroundColor: colors.separator },
});
