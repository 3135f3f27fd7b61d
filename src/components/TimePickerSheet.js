import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';

/** Holds an inline time `Input`, which takes `time` and `onChange`, until the user saves. */
export function TimePickerSheet({ Input, time, onSelect, onCancel }) {
  const { t } = useTranslation();
  const [draftTime, setDraftTime] = useState(time);
  return (
    <Sheet title={t('dailyPath.reminderTime')} onClose={onCancel}>
      <View style={styles.content}>
        <View style={styles.input}>
          <Input time={draftTime} onChange={setDraftTime} />
        </View>
        <Button label={t('common.save')} onPress={() => onSelect(draftTime)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  input: { alignItems: 'center' },
});
