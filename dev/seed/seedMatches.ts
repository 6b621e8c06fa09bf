import { addMinutes, getDaysUntilWeekday, getDemoInstant, type DemoClub } from './DemoClub';
import { demoTeams, getOpponentName, opponentClubNames, type DemoTeam } from './demoTeams';
import { insertActivity } from './insertActivity';

const playedRoundCount = 10;
const upcomingRoundCount = 10;
const firstRoundWithoutTime = 7;

/** `round` is 0 for the upcoming weekend, and negative for played rounds. */
export function getMatchId({ getId }: DemoClub, teamName: string, round: number): string {
  return getId(`${teamName} round ${round}`);
}

function generateMatchCode({ random }: DemoClub): string {
  return `${1000 + random.pickInteger(9000)}${random.pickItem(['KA', 'YG', 'PB', 'RD', 'ZH'])}`;
}

async function seedMatch(demo: DemoClub, team: DemoTeam, round: number): Promise<void> {
  const { db, clubId, getId, random, now } = demo;
  const teamId = getId(team.name);
  const teamIndex = demoTeams.indexOf(team);
  const dayOffset = getDaysUntilWeekday(demo, team.isYouth ? 6 : 7) + round * 7;
  const isTimeKnown = round < firstRoundWithoutTime;
  const startsAt = getDemoInstant(demo, dayOffset, isTimeKnown ? team.matchTime : '12:00');
  const endsAt = isTimeKnown
    ? addMinutes(startsAt, 90)
    : getDemoInstant(demo, dayOffset + 1, '00:00');
  const opponentIndex = (round + playedRoundCount + teamIndex + 3) % opponentClubNames.length;
  const opponentClubName = String(opponentClubNames[opponentIndex]);
  const isHome = (round + Math.floor(teamIndex / 3)) % 2 === 0;
  const result = {
    status: 'played' as const,
    scoreHome: random.pickInteger(6),
    scoreAway: random.pickInteger(5),
  };
  const activityId = await insertActivity(
    demo,
    {
      id: getMatchId(demo, team.name, round),
      type: 'match',
      teamId,
      startsAt,
      endsAt,
      isTimeKnown,
      isHome,
      isPractice: Math.abs(round) === 3,
      opponent: getOpponentName(opponentClubName, team),
      refereeCodes: [generateMatchCode(demo)],
      ...(endsAt < now && result),
    },
    isHome
      ? [`Pitch ${(teamIndex % 3) + 1}`, 'Changing room 5']
      : [`Sportpark ${opponentClubName}`],
  );
  const meetAt = round < 2 ? addMinutes(startsAt, isHome ? -45 : -75) : null;
  const note = round === 0 ? 'Bring both shirts' : null;
  await db
    .insertInto('activitySides')
    .values({ clubId, activityId, teamId, meetAt, note, codes: [generateMatchCode(demo)] })
    .execute();
}

/** Replaces the matches of MO14-1 and MO14-2 in `round` with one match between them. */
async function seedInternalMatch(demo: DemoClub, round: number): Promise<void> {
  const { db, getId } = demo;
  await db
    .deleteFrom('activities')
    .where('id', '=', getMatchId(demo, 'MO14-2', round))
    .execute();
  await db
    .updateTable('activities')
    .set({ opponent: 'MO14-2', opponentTeamId: getId('MO14-2') })
    .where('id', '=', getMatchId(demo, 'MO14-1', round))
    .execute();
}

export async function seedMatches(demo: DemoClub): Promise<void> {
  for (const team of demoTeams) {
    for (let round = -playedRoundCount; round < upcomingRoundCount; round += 1) {
      await seedMatch(demo, team, round);
    }
  }
  await seedInternalMatch(demo, -4);
  await seedInternalMatch(demo, 2);
  await demo.db
    .updateTable('activities')
    .set({
      status: 'cancelled',
      cancelReason: 'The opponent has too few players',
      scoreHome: null,
      scoreAway: null,
    })
    .where('id', 'in', [getMatchId(demo, 'MO14-1', -5), getMatchId(demo, 'MO14-1', 4)])
    .execute();
}
