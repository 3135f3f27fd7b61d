import { createStore } from 'zustand/vanilla';
import { getLocalDate } from '../engine/localDate.js';

export function createLifecycleStore() {
  const store = createStore(() => ({ isForeground: true, today: getLocalDate() }));

  function refreshToday() {
    store.setState({ today: getLocalDate() });
  }

  function subscribeToForeground(listener) {
    return store.subscribe((state, previousState) => {
      if (state.isForeground && !previousState.isForeground) listener();
    });
  }

  return { ...store, refreshToday, subscribeToForeground };
}
