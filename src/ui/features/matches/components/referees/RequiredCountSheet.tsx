import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { refereeSlotCount } from '@stickside/contract';
import { PickerSheet } from '@ui/shared/pickers';

import { useRefereeMutation } from '../../hooks/refereeQueries';

const counts = Array.from({ length: refereeSlotCount + 1 }, (_, index) => refereeSlotCount - index);

interface RequiredCountSheetProps {
  match: { id: string; requiredRefereeCount?: number };
  onClose: () => void;
}

/** Sets how many referees the club provides for `match`. */
export function RequiredCountSheet({ match, onClose }: RequiredCountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutate } = useRefereeMutation('updateMatch');
  return (
    <PickerSheet
      title={t('referees.requiredCountTitle')}
      options={counts.map(count => ({
        id: String(count),
        name: t('referees.requiredCount', { count }),
        count,
      }))}
      selectedIds={[String(match.requiredRefereeCount)]}
      onSelect={({ count }) =>
        mutate({ params: { id: match.id }, body: { requiredRefereeCount: count } })
      }
      onClose={onClose}
    />
  );
}
