import type { TFunction } from 'i18next';

import { getFirstName, type CurrentMember, type Duty } from '@stickside/contract';

/** Names a duty of `member` or of their child: "You referee", "Fleur: Fruit". */
export function getDutyLabel(t: TFunction, duty: Duty, member: CurrentMember | null): string {
  const child = member?.children.find(({ id }) => id === duty.memberId);
  const name = child ? getFirstName(child.name) : t('common.you');
  if (duty.type === 'task') return t('activities.task', { name, title: duty.title });
  return child ? t('activities.childReferees', { name }) : t('activities.youReferee');
}
