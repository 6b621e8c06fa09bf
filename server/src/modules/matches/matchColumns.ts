import type { MatchChanges } from '@stickside/contract';

import type { ClubContext } from '../../context';
import { createFieldError } from '../../errors';
import { assertNotCancelled } from '../activities/permissions';
import type { ActivityRecord } from '../activities/records/activityQueries';
import { assertActiveTeam } from '../directory/teamQueries';

type MatchTeams = Pick<ActivityRecord, 'teamId' | 'opponentTeamId' | 'homeTeamName'>;
type MatchResult = Pick<ActivityRecord, 'status' | 'scoreHome' | 'scoreAway'>;

/** Applies the defined team fields of `changes`, and throws when the result is not a fixture. */
export async function mergeMatchTeams(
  context: ClubContext,
  changes: MatchChanges,
  current: MatchTeams = { teamId: null, opponentTeamId: null, homeTeamName: null },
): Promise<MatchTeams> {
  const {
    homeTeamId = current.teamId,
    opponentTeamId = current.opponentTeamId,
    homeTeamName = current.homeTeamName,
  } = changes;
  if (!homeTeamId && opponentTeamId) throw createFieldError('homeTeamId', 'required');
  if (!homeTeamId && !homeTeamName) throw createFieldError('homeTeamName', 'required');
  if (homeTeamId && homeTeamId === opponentTeamId)
    throw createFieldError('opponentTeamId', 'invalid');

  for (const [fieldName, teamId] of Object.entries({ homeTeamId, opponentTeamId })) {
    const isAdded = teamId !== current.teamId && teamId !== current.opponentTeamId;
    if (teamId && isAdded) await assertActiveTeam(context, teamId, fieldName);
  }
  return { teamId: homeTeamId, opponentTeamId, homeTeamName: homeTeamId ? null : homeTeamName };
}

/** Whether the home and away team change sides: through `isHome`, or by exchanging the team fields. */
function areSidesSwapped(match: ActivityRecord, changes: MatchChanges): boolean {
  const firstTeam = match.teamId ?? match.homeTeamName;
  const secondTeam = match.opponentTeamId ?? match.opponent;
  const areTeamsExchanged =
    firstTeam !== secondTeam &&
    ((changes.homeTeamId ?? changes.homeTeamName) === secondTeam ||
      (changes.opponentTeamId ?? changes.opponent) === firstTeam);
  const { isHome = match.isHome } = changes;
  const isHomeChanged = isHome !== match.isHome;
  return isHomeChanged !== areTeamsExchanged;
}

/**
 * Applies the defined scores of `changes`; otherwise each team keeps its goals. A match is played
 * exactly while it has a score.
 */
export function mergeMatchResult(match: ActivityRecord, changes: MatchChanges): MatchResult {
  const current = areSidesSwapped(match, changes)
    ? { scoreHome: match.scoreAway, scoreAway: match.scoreHome }
    : match;
  const { scoreHome = current.scoreHome, scoreAway = current.scoreAway } = changes;
  if (scoreHome === null && scoreAway === null) {
    return { scoreHome, scoreAway, status: match.status === 'played' ? 'scheduled' : match.status };
  }
  assertNotCancelled(match);
  if (scoreHome === null) throw createFieldError('scoreHome', 'required');
  if (scoreAway === null) throw createFieldError('scoreAway', 'required');
  return { scoreHome, scoreAway, status: 'played' };
}
