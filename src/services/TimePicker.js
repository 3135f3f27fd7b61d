import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { TimePickerSheet } from '../components/TimePickerSheet.js';
import { formatTimeOfDay, parseTimeOfDay } from '../engine/timeOfDay.js';

function TimeWheel({ time, onChange }) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant="light"
      value={parseTimeOfDay(time)}
      onValueChange={(event, date) => onChange(formatTimeOfDay(date))}
    />
  );
}

/** The system's time picker, open while it is mounted: a dialog on Android, a wheel in a sheet on iOS. */
export function TimePicker({ time, onSelect, onCancel }) {
  if (Platform.OS === 'ios') {
    return <TimePickerSheet Input={TimeWheel} time={time} onSelect={onSelect} onCancel={onCancel} />;
  }
  return (
    <DateTimePicker
      mode="time"
      value={parseTimeOfDay(time)}
      onValueChange={(event, date) => onSelect(formatTimeOfDay(date))}
      onDismiss={onCancel}
    />
  );
}
