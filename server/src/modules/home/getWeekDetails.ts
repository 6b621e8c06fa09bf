import { weekDetailsDayCount, type MatchDetail, type RouteOutput } from '@stickside/contract';

import type { CallerContext } from '../../context';
import { canReadActivity, canReadPrivateDetails } from '../activities/permissions';
import type { DetailRecord } from '../activities/responses/responseQueries';
import { selectSide } from '../activities/selectSide';
import { buildEventDetail } from '../events/eventDetail';
import { buildMatchDetail } from '../matches/matchDetail';
import type { TeamHistory } from '../matches/performance/historyQueries';
import { listTeamHistories } from '../matches/performance/matchComparison';
import { buildTrainingDetail } from '../trainings/buildTraining';
import { getAgendaRange, type HomeOptions } from './getHome';
import { listAgendaDetailRecords } from './homeQueries';

function buildOtherSides(
  context: CallerContext,
  match: DetailRecord,
  histories: TeamHistory[],
): MatchDetail[] {
  const { caller } = context;
  const defaultSide = selectSide(caller, match);
  return match.sides
    .filter(side => side !== defaultSide && canReadPrivateDetails(caller, match, side))
    .map(side => buildMatchDetail(context, match, { side, histories }));
}

/** Returns the details of the agenda's first week, each as its own route returns it. */
export async function getWeekDetails(
  context: CallerContext,
  { favouriteTeamIds, from }: HomeOptions,
): Promise<RouteOutput<'getWeekDetails'>> {
  const range = getAgendaRange(context, from, weekDetailsDayCount);
  const records = await listAgendaDetailRecords(context, { ...range, favouriteTeamIds });
  const listRecords = (itemType: DetailRecord['itemType']): DetailRecord[] =>
    records.filter(
      record => record.itemType === itemType && canReadActivity(context.caller, record),
    );
  const matches = listRecords('match');
  const histories = await listTeamHistories(context, matches);
  return {
    matches: matches.map(match => buildMatchDetail(context, match, { histories })),
    otherMatchSides: matches.flatMap(match => buildOtherSides(context, match, histories)),
    trainings: listRecords('training').map(training => buildTrainingDetail(context, training)),
    events: listRecords('event').map(event => buildEventDetail(context, event)),
  };
}
