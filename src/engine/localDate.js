import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

// A local date is a "yyyy-MM-dd" string in the device's time zone. Such strings sort by date.

export function getLocalDate(timestamp = Date.now()) {
  return formatISO(timestamp, { representation: 'date' });
}

export function addLocalDays(localDate, dayCount) {
  return getLocalDate(addDays(parseISO(localDate), dayCount));
}

export function countDaysBetween(earlierDate, laterDate) {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

export function getMsUntilMidnight() {
  return startOfTomorrow() - Date.now();
}
