import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  kind?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The mounted `ToastHost` components. The last one is in front, and shows the toast. */
  hostIds: string[];
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(() => ({ toast: null, hostIds: [] }));
}

export const ToastStoreContext = createContext(createToastStore());
