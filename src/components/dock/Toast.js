import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppModel } from '../../context/appModel.js';
import { Notice } from '../Notice.js';

const TOAST_DURATION_MS = 8000;

export function Toast() {
  const { toast: toastStore } = useAppModel();
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(toastStore.dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  if (!toast) return null;

  function runAction() {
    toastStore.dismissToast();
    toast.action.onPress();
  }

  return (
    <Notice
      icon={toast.icon}
      message={toast.message}
      action={toast.action && { label: toast.action.label, onPress: runAction }}
    />
  );
}
