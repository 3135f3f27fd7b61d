import * as v from 'valibot';
import { getLocalDate } from '../engine/localDate.js';
import { INITIAL_STREAK, recordActiveDay } from '../engine/streak.js';
import { countSchema, localDateSchema } from './schemas.js';

export function createStreakStore(persistence) {
  const store = persistence.createPersistedStore({
    name: 'streak',
    version: 1,
    schema: v.object({
      current: countSchema,
      best: countSchema,
      lastActiveDate: v.nullable(localDateSchema),
      graceUsedDate: v.nullable(localDateSchema),
      recentActiveDates: v.array(localDateSchema),
    }),
    defaultState: INITIAL_STREAK,
  });

  // The date comes from the clock: on a locked phone no timer updates the lifecycle store at midnight.
  function recordActivity() {
    store.setState((streak) => recordActiveDay(streak, getLocalDate()));
  }

  return { ...store, recordActivity };
}
