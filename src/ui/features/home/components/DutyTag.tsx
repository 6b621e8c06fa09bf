import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Duty } from '@stickside/contract';
import { getDutyLabel } from '@ui/shared/activities/getDutyLabel';
import { Tag } from '@ui/shared/components';
import { useSession } from '@ui/shared/runtime';

const dutyIcons = { task: 'clipboard-account', referee: 'whistle' } as const;

export function DutyTag({ duty }: { duty: Duty }): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  return <Tag tone="duty" icon={dutyIcons[duty.type]} label={getDutyLabel(t, duty, member)} />;
}
