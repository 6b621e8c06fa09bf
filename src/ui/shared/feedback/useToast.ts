import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@data/api/ApiError';

import { translateError } from '../i18n/translateError';
import { ToastStoreContext, type Toast } from './toastStore';

interface ToastActions {
  showToast: (toast: Toast) => void;
  showErrorToast: (error: unknown) => void;
  /** Hides the current toast; with `predicate`, only a toast that matches it. */
  dismissToast: (predicate?: (toast: Toast) => boolean) => void;
  dismissErrorToast: () => void;
}

export function useToast(): ToastActions {
  const { t } = useTranslation();
  const store = useContext(ToastStoreContext);
  return useMemo(() => {
    function dismissToast(predicate: (toast: Toast) => boolean = () => true): void {
      const { toast } = store.getState();
      if (toast && predicate(toast)) store.setState({ toast: null });
    }
    return {
      showToast: toast => store.setState({ toast }),
      showErrorToast(error) {
        const kind = hasErrorCode(error, 'alreadyApplied') ? 'success' : 'error';
        store.setState({ toast: { kind, message: translateError(t, error) } });
      },
      dismissToast,
      dismissErrorToast: () => dismissToast(toast => toast.kind === 'error'),
    };
  }, [store, t]);
}
