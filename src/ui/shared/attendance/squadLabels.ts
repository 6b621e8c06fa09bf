import type { TFunction } from 'i18next';

import type { SquadStatus } from '@domain/activities/squadStatus';

import type { IconName } from '../components';
import type { Tone } from '../theme';

export function getSquadTile({ isComplete }: SquadStatus): { icon: IconName; tone: Tone } {
  return isComplete
    ? { icon: 'account-check', tone: 'primary' }
    : { icon: 'account-alert', tone: 'duty' };
}

/** Returns "10 of 11, no keeper". */
export function getSquadLabel(t: TFunction, status: SquadStatus): string {
  const { presentCount, requiredPlayerCount, needsKeeper, isComplete } = status;
  if (requiredPlayerCount === undefined) {
    return t(needsKeeper ? 'squad.noKeeper' : 'squad.keeperPresent');
  }
  const size =
    presentCount > requiredPlayerCount
      ? t('squad.playerCount', { count: presentCount })
      : t('squad.size', { presentCount, requiredPlayerCount });
  if (needsKeeper) return t('squad.withoutKeeper', { size });
  return isComplete ? t('squad.complete', { size }) : size;
}
