import { lightFormat } from 'date-fns/lightFormat';

// A time of day is an "HH:mm" string.

/**
 * Returns a Date with that local time on 1 January, which has no daylight-saving transition. The year is the
 * current one because Hermes and the native time picker disagree about a zone's past offsets.
 */
export function parseTimeOfDay(timeOfDay) {
  const [hour, minute] = timeOfDay.split(':').map(Number);
  return new Date(new Date().getFullYear(), 0, 1, hour, minute);
}

export function formatTimeOfDay(date) {
  return lightFormat(date, 'HH:mm');
}
