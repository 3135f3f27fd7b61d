import { addLocalDays, countDaysBetween } from './localDate.js';

const RECENT_DAY_COUNT = 7;
// Two active days this far apart have exactly one missed day between them.
const GRACE_DISTANCE = 2;

export const INITIAL_STREAK = {
  current: 0,
  best: 0,
  lastActiveDate: null,
  graceUsedDate: null,
  recentActiveDates: [],
};

function countDaysSinceActive(streak, date) {
  return streak.lastActiveDate === null ? Infinity : countDaysBetween(streak.lastActiveDate, date);
}

export function recordActiveDay(streak, date) {
  const distance = countDaysSinceActive(streak, date);
  if (distance <= 0) return streak;

  let { current, graceUsedDate } = streak;
  if (distance === 1) {
    current += 1;
  } else if (distance === GRACE_DISTANCE) {
    graceUsedDate = addLocalDays(date, -1);
  } else {
    current = 1;
    graceUsedDate = null;
  }
  return {
    current,
    best: Math.max(streak.best, current),
    lastActiveDate: date,
    graceUsedDate,
    // One extra date decides whether the oldest displayed day was forgiven.
    recentActiveDates: [...streak.recentActiveDates, date].slice(-(RECENT_DAY_COUNT + 1)),
  };
}

/** Returns the streak to display: 0 once two days in a row were missed. */
export function getCurrentStreak(streak, today) {
  return countDaysSinceActive(streak, today) > GRACE_DISTANCE ? 0 : streak.current;
}

export function isActiveToday(streak, today) {
  return countDaysSinceActive(streak, today) <= 0;
}

/** Returns the last seven days, oldest first, each with the status active, forgiven, missed or pending. */
export function getRecentDays(streak, today) {
  const isActive = (date) => streak.recentActiveDates.includes(date);

  function getDayStatus(date) {
    if (isActive(date)) return 'active';
    if (date === today) return 'pending';
    const nextDate = addLocalDays(date, 1);
    const isIsolated = isActive(addLocalDays(date, -1)) && (isActive(nextDate) || nextDate === today);
    return isIsolated ? 'forgiven' : 'missed';
  }

  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const date = addLocalDays(today, index + 1 - RECENT_DAY_COUNT);
    return { date, status: getDayStatus(date) };
  });
}
