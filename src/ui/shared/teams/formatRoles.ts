import type { TFunction } from 'i18next';

import type { TeamRole } from '@stickside/contract';

import { joinDetails } from '../i18n';

/** "Captain · Manager" */
export function formatRoles(t: TFunction, roles: readonly TeamRole[]): string {
  return joinDetails(...roles.map(role => t(`common.roles.${role}`)));
}
