import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName, type Duty } from '@stickside/contract';
import { Tag } from '@ui/shared/components';
import { useSession } from '@ui/shared/runtime';

export function DutyTag({ duty }: { duty: Duty }): ReactNode {
  const { t } = useTranslation();
  const child = useSession().member?.children.find(({ id }) => id === duty.memberId);
  const name = child ? getFirstName(child.name) : t('common.you');
  if (duty.type === 'task')
    return (
      <Tag
        tone="duty"
        icon="clipboard-account"
        label={t('home.task', { name, title: duty.title })}
      />
    );
  return (
    <Tag
      tone="duty"
      icon="whistle"
      label={child ? t('home.childReferees', { name }) : t('home.youReferee')}
    />
  );
}
