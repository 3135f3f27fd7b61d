import { useStore } from 'zustand';
import { getCurrentStreak, isActiveToday } from '../engine/streak.js';
import { useAppModel, useToday } from './appModel.js';

/** Returns the stored streak with its standing today. */
export function useStreak() {
  const today = useToday();
  const streak = useStore(useAppModel().streak);
  return { streak, today, dayCount: getCurrentStreak(streak, today), isDone: isActiveToday(streak, today) };
}
