import { useTranslation } from 'react-i18next';

import type { AdminChange, ChangePreview } from '@stickside/contract';
import { useConfirm, type ConfirmationOptions } from '@ui/shared/feedback';
import { useFormatters } from '@ui/shared/i18n';

import { useChangePreviewMutation } from './previewQueries';

/** Returns a function that words a preview: a paragraph each for its addresses, duties and recipients. */
export function usePreviewParagraphs(): (preview: ChangePreview) => string[] {
  const { t } = useTranslation();
  const { formatWeekdayAndDate } = useFormatters();

  function formatRemovedEmails({ removedEmailNames: names }: ChangePreview): string {
    return t('changePreview.removedEmails', { count: names.length, names: names.join(', ') });
  }

  function formatDuties({ endedDuties, endedDutyCount }: ChangePreview): string {
    const lines = endedDuties.map(({ type, title, memberName, activityName, startsAt }) => {
      const duty = type === 'task' ? title : t(`changePreview.roles.${type}`);
      return `• ${memberName}: ${duty}, ${formatWeekdayAndDate(startsAt)} (${activityName})`;
    });
    const otherCount = endedDutyCount - lines.length;
    if (otherCount > 0) lines.push(`• ${t('changePreview.more', { count: otherCount })}`);
    return [t('changePreview.endedDuties', { count: endedDutyCount }), ...lines].join('\n');
  }

  function formatNames(names: string[], otherCount: number): string {
    if (otherCount > 0)
      return `${names.join(', ')} ${t('changePreview.more', { count: otherCount })}`;
    const [finalName = ''] = names.slice(-1);
    if (names.length === 1) return finalName;
    return `${names.slice(0, -1).join(', ')} ${t('changePreview.finalName', { name: finalName })}`;
  }

  function formatRecipients({ notifiedNames, notifiedCount }: ChangePreview): string {
    return t('changePreview.notified', {
      count: notifiedCount,
      names: formatNames(notifiedNames, notifiedCount - notifiedNames.length),
    });
  }

  return preview => [
    ...(preview.removedEmailNames.length > 0 ? [formatRemovedEmails(preview)] : []),
    ...(preview.endedDutyCount > 0 ? [formatDuties(preview)] : []),
    ...(preview.notifiedCount > 0 ? [formatRecipients(preview)] : []),
  ];
}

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
