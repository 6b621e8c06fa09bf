import type { TFunction } from 'i18next';

import { getFirstName, type CurrentMember, type Duty, type TeamRole } from '@stickside/contract';

import { joinDetails } from '../i18n';

/** Returns "Parent of Yara", or undefined when `childNames` is empty. */
export function getParentLabel(t: TFunction, childNames: readonly string[]): string | undefined {
  if (childNames.length === 0) return undefined;
  return t('activityDetail.parentOf', { names: childNames.map(getFirstName).join(', ') });
}

/** Returns "Captain · Manager". */
export function formatRoles(t: TFunction, roles: readonly TeamRole[]): string {
  return joinDetails(...roles.map(role => t(`common.roles.${role}`)));
}

/** Names a duty of `member` or of their child: "You referee", "Fleur: Fruit". */
export function getDutyLabel(t: TFunction, duty: Duty, member: CurrentMember | null): string {
  const child = member?.children.find(({ id }) => id === duty.memberId);
  const name = child ? getFirstName(child.name) : t('common.you');
  if (duty.type === 'task') return t('activities.task', { name, title: duty.title });
  return child ? t('activities.childReferees', { name }) : t('activities.youReferee');
}
