import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getMsUntilMidnight } from '../engine/localDate.js';

/** Keeps the lifecycle store in step with the app's state and with the local date. */
export function useLifecycleTracking(lifecycle) {
  useEffect(() => {
    let midnightTimer;

    function refreshDate() {
      lifecycle.refreshToday();
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshDate, getMsUntilMidnight());
    }

    function handleAppState(appState) {
      refreshDate();
      lifecycle.setState({ isForeground: appState === 'active' });
    }

    // The interface is mounted only to be shown, and its "active" event can come before this listener.
    handleAppState('active');
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [lifecycle]);
}
