import { StyleSheet } from 'react-native';
import { spacing } from '../theme/spacing.js';
import { Card } from './Card.js';
import { ListRow } from './ListRow.js';

/** A compact card of one `ListRow`, for two columns. */
export function SummaryCard(rowProps) {
  return (
    <Card style={styles.card}>
      <ListRow trailing={null} style={styles.row} {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: { flexGrow: 1, gap: spacing.sm, paddingLeft: 10, paddingRight: spacing.xs },
});
