import { useTranslation } from 'react-i18next';

import type { ChangePreview } from '@stickside/contract';
import { useFormatters } from '@ui/shared/i18n';

/** Returns a function that formats a preview: a paragraph each for its addresses, duties and recipients. */
export function usePreviewParagraphs(): (preview: ChangePreview) => string[] {
  const { t } = useTranslation();
  const { formatInlineWeekdayAndDate } = useFormatters();

  function formatRemovedEmails({ removedEmailNames: names }: ChangePreview): string {
    return t('changePreview.removedEmails', { count: names.length, names: names.join(', ') });
  }

  function formatDuties({ endedDuties, endedDutyCount }: ChangePreview): string {
    const lines = endedDuties.map(({ type, title, memberName, activityName, startsAt }) => {
      const duty = type === 'task' ? title : t(`changePreview.roles.${type}`);
      return `• ${memberName}: ${duty}, ${formatInlineWeekdayAndDate(startsAt)} (${activityName})`;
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
