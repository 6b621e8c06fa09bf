import { playerRoles } from '@stickside/contract';

import { demoLogins } from '../demoLogins';
import { getDaysUntilWeekday, getDemoDate, type DemoClub } from './DemoClub';
import { getMatchId } from './seedMatches';
import { listTeamMemberIds } from './seedMembers';

type Turn = [teamName: string, round: number, memberId: string, state: 'assigned' | 'accepted'];

const { parent, player, coordinator } = demoLogins;

/** These youth teams play at home in every even round. */
const homeTeamNames = ['MO10-1', 'MO14-1', 'MO14-2', 'JO16-1', 'JO18-1'];
const playedHomeRounds = [-8, -6, -2];

/** The players of Heren 1 referee on Saturdays. The next one has every state of a slot. */
export async function seedReferees(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  const refereeIds = await listTeamMemberIds(demo, 'Heren 1', playerRoles);
  const getRefereeId = (index: number): string => String(refereeIds[index % refereeIds.length]);
  const playedTurns = playedHomeRounds
    .flatMap(round => homeTeamNames.map(teamName => ({ teamName, round })))
    .map(({ teamName, round }, index): Turn => [teamName, round, getRefereeId(index), 'accepted']);
  const turns: Turn[] = [
    ...playedTurns,
    ...[-2, 2, 4, 8].map((round): Turn => ['MO14-1', round, getId(player.name), 'accepted']),
    ['MO10-1', 0, getRefereeId(4), 'accepted'],
    ['MO14-1', 0, getId(player.name), 'assigned'],
    ['MO14-1', 0, getRefereeId(5), 'accepted'],
    ['MO14-2', 0, getRefereeId(6), 'accepted'],
    ['JO16-1', 0, getId(parent.name), 'accepted'],
  ];
  const assignments = turns.map(([teamName, round, memberId, state]) => ({
    clubId,
    activityId: getMatchId(demo, teamName, round),
    memberId,
    role: 'referee' as const,
    state,
    assignedBy: getId(coordinator.name),
  }));
  const statements = [
    db.insertInto('activityAssignments').values(assignments),
    db.insertInto('dutyDeclines').values({
      clubId,
      activityId: getMatchId(demo, 'MO14-2', 0),
      memberId: getRefereeId(7),
      localDate: getDemoDate(demo, getDaysUntilWeekday(demo, 6)),
      reason: 'working',
    }),
    db
      .updateTable('activities')
      .set({ refereeNames: ['M. el Amrani'] })
      .where('id', '=', getMatchId(demo, 'JO16-1', 0)),
    db
      .updateTable('activities')
      .set({ requiredRefereeCount: 1 })
      .where('teamId', 'in', ['MO10-1', 'JO10-2'].map(getId)),
    db
      .updateTable('activities')
      .set({ requiredRefereeCount: 0 })
      .where('teamId', 'in', ['Dames 1', 'Heren 1'].map(getId)),
  ];
  for (const statement of statements) await statement.execute();
}
