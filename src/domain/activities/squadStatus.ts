import type { AgendaItem } from '@stickside/contract';

export interface SquadStatus {
  presentCount: number;
  requiredPlayerCount: number | undefined;
  /** The list has keepers, and none of them is present. */
  needsKeeper: boolean;
  isComplete: boolean;
}

/** Compares the present players with `squad`. An unanswered player does not count. */
export function findSquadStatus({ squad, attendanceCounts }: AgendaItem): SquadStatus | undefined {
  if (!squad || !attendanceCounts) return undefined;
  const { requiredPlayerCount, keepers } = squad;
  const presentCount = attendanceCounts.present;
  const needsKeeper = keepers.length > 0 && keepers.every(({ state }) => state !== 'present');
  const isComplete = !needsKeeper && presentCount >= (requiredPlayerCount ?? 0);
  return { presentCount, requiredPlayerCount, needsKeeper, isComplete };
}
