import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@domain/numberFormats';

import { useToast } from '../feedback';
import { useLanguage } from '../i18n';
import { useRuntime } from '../runtime';

interface DeletionDialog {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** `showDialog` fetches the non-zero pot balances of `memberId`, and lists them above `dialog.message`. */
export function useAccountDeletionDialog(
  memberId: string,
  dialog: DeletionDialog,
  confirm: (dialog: DeletionDialog & { isDestructive: boolean }) => void,
): { showDialog: () => void; isLoading: boolean } {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useRuntime();
  const { showErrorToast } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.request('listPotBalances', { params: { id: memberId } }),
    onSuccess({ items }) {
      const balanceLines = items.map(({ team, balanceCents }) =>
        t(balanceCents < 0 ? 'pot.openDebt' : 'pot.openCredit', {
          team: team.name,
          amount: formatMoney(Math.abs(balanceCents), language),
        }),
      );
      const message = [...balanceLines, dialog.message].join('\n\n');
      confirm({ ...dialog, message, isDestructive: true });
    },
    onError: showErrorToast,
  });
  return {
    showDialog() {
      if (!isPending) mutate();
    },
    isLoading: isPending,
  };
}
