import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AppModelContext = createContext(null);

/** Returns the services and stores that `createAppModel` wired together. */
export function useAppModel() {
  return useContext(AppModelContext);
}

export function useSetting(name) {
  return useStore(useAppModel().settings, (settings) => settings[name]);
}

/** Returns the local date as "yyyy-MM-dd". It changes at midnight and on return to the foreground. */
export function useToday() {
  return useStore(useAppModel().lifecycle, (lifecycle) => lifecycle.today);
}

export function useIsForeground() {
  return useStore(useAppModel().lifecycle, (lifecycle) => lifecycle.isForeground);
}

export function usePlaybackState(selector) {
  return useStore(useAppModel().playback.state, selector);
}
