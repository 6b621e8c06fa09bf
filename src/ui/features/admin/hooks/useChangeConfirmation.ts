import type { AdminChange, ChangePreview } from '@stickside/contract';
import { useConfirm, type ConfirmationOptions } from '@ui/shared/feedback';

import { useChangePreviewMutation } from './previewQueries';
import { usePreviewParagraphs } from './usePreviewParagraphs';

interface ChangeConfirmation {
  /** For a press handler. It shows the dialog with the consequences of `change` after its message. */
  confirmChange: (
    change: AdminChange,
    options: ConfirmationOptions & { onConfirm: () => void },
  ) => void;
  /** For a form. It resolves to undefined when there is neither a message nor a consequence. */
  loadConfirmation: (
    change: AdminChange,
    options: ConfirmationOptions,
  ) => Promise<ConfirmationOptions | undefined>;
}

export function useChangeConfirmation(): ChangeConfirmation {
  const confirm = useConfirm();
  const listParagraphs = usePreviewParagraphs();
  const previewMutation = useChangePreviewMutation();

  function buildMessage({ message }: ConfirmationOptions, preview: ChangePreview): string {
    return [message, ...listParagraphs(preview)].filter(Boolean).join('\n\n');
  }

  return {
    confirmChange: (change, options) =>
      previewMutation.mutate(
        { body: { change } },
        { onSuccess: preview => confirm({ ...options, message: buildMessage(options, preview) }) },
      ),
    async loadConfirmation(change, options) {
      const message = buildMessage(
        options,
        await previewMutation.mutateAsync({ body: { change } }),
      );
      return message ? { ...options, message } : undefined;
    },
  };
}
