import { createStore } from 'zustand/vanilla';

/** Holds one short-lived message, `{ icon, message, action }`, where `action` is `{ label, onPress }`. */
export function createToastStore() {
  const store = createStore(() => ({ toast: null }));
  return {
    ...store,
    showToast: (toast) => store.setState({ toast }),
    dismissToast: () => store.setState({ toast: null }),
  };
}
