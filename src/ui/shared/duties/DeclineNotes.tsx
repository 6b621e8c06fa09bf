import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DutyDecline } from '@stickside/contract';

import { Caption } from '../components';

/** One line for each decline: "Noah Kowalski declined: working". */
export function DeclineNotes({ declines = [] }: { declines?: DutyDecline[] }): ReactNode {
  const { t } = useTranslation();
  return declines.map(({ memberId, name, reason }) => (
    <Caption key={memberId} color="absent">
      {reason
        ? t('dutyResponse.declinedWithReason', { name, reason })
        : t('dutyResponse.declined', { name })}
    </Caption>
  ));
}
