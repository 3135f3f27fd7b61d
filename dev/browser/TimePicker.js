import { useTranslation } from 'react-i18next';
import { TimePickerSheet } from '../../src/components/TimePickerSheet.js';
import { colors } from '../../src/theme/colors.js';
import { FONT_FAMILIES } from '../../src/theme/typography.js';

const INPUT_STYLE = {
  padding: 12,
  border: `1px solid ${colors.border}`,
  borderRadius: 12,
  font: `24px ${FONT_FAMILIES.latin.regular}`,
  color: colors.textPrimary,
};

function TimeInput({ time, onChange }) {
  const { t } = useTranslation();
  return (
    <input
      type="time"
      aria-label={t('dailyPath.reminderTime')}
      defaultValue={time}
      // The value is empty while the time is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}

export function BrowserTimePicker(pickerProps) {
  return <TimePickerSheet Input={TimeInput} {...pickerProps} />;
}
