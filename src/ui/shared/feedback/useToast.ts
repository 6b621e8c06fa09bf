import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../i18n/translateError';
import { ToastStoreContext, type Toast } from './toastStore';

interface ToastActions {
  showToast: (toast: Toast) => void;
  showErrorToast: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const { t } = useTranslation();
  const store = useContext(ToastStoreContext);
  return useMemo(
    () => ({
      showToast: toast => store.setState({ toast }),
      showErrorToast: error =>
        store.setState({ toast: { kind: 'error', message: translateError(t, error) } }),
    }),
    [store, t],
  );
}
