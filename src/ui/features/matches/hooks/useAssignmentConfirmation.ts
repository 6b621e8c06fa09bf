import { useTranslation } from 'react-i18next';

import { getFirstName, type Clash } from '@stickside/contract';
import type { ConfirmationOptions } from '@ui/shared/feedback';
import { useFormatters } from '@ui/shared/i18n';

/** Returns a function that formats "Plays at 10:30". */
export function useClashLabel(): (clash: Clash) => string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return ({ type, startsAt }) => t(`matches.clashes.${type}`, { time: formatTime(startsAt) });
}

/** Returns a function that builds the dialog to show before `assignees` are notified of a duty. */
export function useAssignmentConfirmation(): (
  assignees: readonly { name: string; clash?: Clash }[],
) => ConfirmationOptions | undefined {
  const { t } = useTranslation();
  const getClashLabel = useClashLabel();
  return assignees => {
    if (assignees.length === 0) return undefined;
    const warnings = assignees.flatMap(({ name, clash }) =>
      clash ? `${getFirstName(name)}: ${getClashLabel(clash)}.` : [],
    );
    const names = assignees.map(({ name }) => getFirstName(name)).join(', ');
    return {
      title: t('matches.assignTitle', { names }),
      message: [...warnings, t('matches.assignMessage', { count: assignees.length, names })].join(
        '\n',
      ),
      confirmLabel: t('matches.assign'),
    };
  };
}
