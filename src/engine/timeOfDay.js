import { lightFormat } from 'date-fns/lightFormat';

// A time of day is an "HH:mm" string.

/** Returns a Date with that local time, on a day that has no daylight-saving transition. */
export function parseTimeOfDay(timeOfDay) {
  const [hour, minute] = timeOfDay.split(':').map(Number);
  return new Date(2001, 0, 1, hour, minute);
}

export function formatTimeOfDay(date) {
  return lightFormat(date, 'HH:mm');
}
