import { useTranslation } from 'react-i18next';

import type { DutyChanges, DutyHolder } from '@domain/matches/dutyChanges';
import { getFirstName, isUpcoming, type Clash, type ActivitySummary } from '@stickside/contract';

import type { ConfirmationOptions } from '../feedback';
import { useFormatters } from '../i18n';
import { useServices, useSession } from '../runtime';

const dutyChangeTypes = ['assigned', 'renamed', 'released'] as const;

/** Returns a function that formats "Plays at 10:30". */
export function useClashLabel(): (clash: Clash) => string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return ({ type, startsAt }) => t(`matches.clashes.${type}`, { time: formatTime(startsAt) });
}

function formatNames(holders: DutyHolder[]): string {
  return holders.map(({ name }) => getFirstName(name)).join(', ');
}

/**
 * Returns a function that builds the dialog for `changes`, or undefined without a clash or a
 * recipient. The server notifies only while `activity` is upcoming, and never the caller.
 */
export function useDutyConfirmation(
  activity: ActivitySummary,
): (changes: DutyChanges) => ConfirmationOptions | undefined {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { member } = useSession();
  const getClashLabel = useClashLabel();
  return changes => {
    if (!isUpcoming(activity, clock.now())) return undefined;
    const { assigned = [] } = changes;
    const warnings = assigned.flatMap(({ name, clash }) =>
      clash ? `${getFirstName(name)}: ${getClashLabel(clash)}.` : [],
    );
    const notices = dutyChangeTypes.flatMap(type => {
      const recipients = changes[type]?.filter(({ id }) => id !== member?.id) ?? [];
      const count = recipients.length;
      return count > 0
        ? t(`matches.duties.${type}`, { count, names: formatNames(recipients) })
        : [];
    });
    const message = [...warnings, ...notices].join('\n');
    if (!message) return undefined;
    return assigned.length > 0
      ? {
          title: t('matches.assignTitle', { names: formatNames(assigned) }),
          message,
          confirmLabel: t('matches.assign'),
        }
      : { title: t('matches.duties.title'), message, confirmLabel: t('common.save') };
  };
}
