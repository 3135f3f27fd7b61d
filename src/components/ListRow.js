import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Touchable } from './Touchable.js';

/**
 * A row of a `RowGroup`. It starts with the tile of `icon`, or `leading`. With `onPress` it is a button,
 * and `trailing` defaults to a chevron.
 */
export function ListRow({ icon, leading, title, subtitle, trailing, onPress, style, ...containerProps }) {
  const Container = onPress ? Touchable : View;
  const label = onPress && [title, subtitle].filter(Boolean).join(', ');
  return (
    <Container onPress={onPress} aria-label={label} style={[styles.row, style]} {...containerProps}>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" color="textMuted" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
