import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../i18n/translateError';
import { ToastStoreContext, type Toast } from './toastStore';

interface ToastActions {
  showToast: (toast: Toast) => void;
  showErrorToast: (error: unknown) => void;
  /** Hides the current toast; with `predicate`, only a toast that matches it. */
  dismissToast: (predicate?: (toast: Toast) => boolean) => void;
}

export function useToast(): ToastActions {
  const { t } = useTranslation();
  const store = useContext(ToastStoreContext);
  return useMemo(
    () => ({
      showToast: toast => store.setState({ toast }),
      showErrorToast: error =>
        store.setState({ toast: { kind: 'error', message: translateError(t, error) } }),
      dismissToast(predicate = () => true) {
        const { toast } = store.getState();
        if (toast && predicate(toast)) store.setState({ toast: null });
      },
    }),
    [store, t],
  );
}
