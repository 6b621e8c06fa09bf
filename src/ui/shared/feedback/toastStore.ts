import { createContext } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

const successDurationMs = 3_000;
const longDurationMs = 7_000;

export interface Toast {
  message: string;
  kind?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
}

/** Announces and times each toast once, whichever hosts show it. */
export function createToastStore(): StoreApi<ToastState> {
  const store = createStore<ToastState>(() => ({ toast: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  store.subscribe(({ toast }, previousState) => {
    if (toast === previousState.toast) return;
    clearTimeout(timer);
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.kind === 'error' || toast.action ? longDurationMs : successDurationMs;
    timer = setTimeout(() => store.setState({ toast: null }), durationMs);
  });
  return store;
}

export const ToastStoreContext = createContext(createToastStore());
