import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';

import type { PotEntries } from '@server/db/tables';
import { playerRoles } from '@stickside/contract';

import { addMinutes, getDaysUntilWeekday, getDemoInstant, type DemoClub } from './DemoClub';
import { demoTeams, type DemoTeam } from './demoTeams';
import { listTeamMemberIds } from './seedMembers';

interface DemoPrices {
  beerCents: number | null;
  lemonadeCents: number;
}

type DemoEntry = Omit<Insertable<PotEntries>, 'id' | 'clubId' | 'teamId'>;

const pricesByTeamName: Record<string, DemoPrices> = {
  'Heren 2': { beerCents: 150, lemonadeCents: 100 },
  'Dames 2': { beerCents: 175, lemonadeCents: 100 },
  'Veteranen A': { beerCents: 200, lemonadeCents: 125 },
  'MO14-1': { beerCents: null, lemonadeCents: 75 },
};

const historyWeekCount = 7;

/** Returns the end of each of the team's past trainings, oldest first. */
function listTrainingEndTimes(demo: DemoClub, team: DemoTeam): Date[] {
  const firstDayOffset = getDaysUntilWeekday(demo, team.trainingWeekday) - 7 * historyWeekCount;
  return Array.from({ length: historyWeekCount }, (_, weekIndex) =>
    addMinutes(getDemoInstant(demo, firstDayOffset + 7 * weekIndex, team.trainingTime), 95),
  ).filter(time => addMinutes(time, 60) < demo.now);
}

function buildDrink(
  { random }: DemoClub,
  { beerCents, lemonadeCents }: DemoPrices,
): Pick<DemoEntry, 'kind' | 'units' | 'amountCents'> {
  if (beerCents === null || random.pickInteger(4) === 0) {
    return { kind: 'lemonade', units: 1, amountCents: lemonadeCents };
  }
  const units = random.pickItem([1, 1, 2, 2, 3, 4]);
  return { kind: 'beer', units, amountCents: units * beerCents };
}

async function buildHistory(
  demo: DemoClub,
  team: DemoTeam,
  prices: DemoPrices,
): Promise<DemoEntry[]> {
  const { random } = demo;
  const playerIds = await listTeamMemberIds(demo, team.name, playerRoles);
  const [managerId] = await listTeamMemberIds(demo, team.name, ['manager']);
  const deposit = { kind: 'deposit', units: 1, loggedById: managerId } as const;
  const deposits = playerIds.map(memberId => ({
    ...deposit,
    memberId,
    amountCents: random.pickItem(team.isYouth ? [500, 1000] : [500, 1000, 2000, 2500]),
    createdAt: getDemoInstant(demo, -7 * historyWeekCount - random.pickInteger(4), '19:30'),
  }));
  const correction = {
    ...deposit,
    memberId: random.pickItem(playerIds),
    amountCents: -250,
    note: 'Share of the flowers for the bar volunteers',
    createdAt: getDemoInstant(demo, -9, '12:15'),
  };
  const drinks = listTrainingEndTimes(demo, team).flatMap(trainingEndTime =>
    playerIds
      .filter(() => random.pickInteger(10) < 7)
      .map(memberId => ({
        ...buildDrink(demo, prices),
        memberId,
        createdAt: addMinutes(trainingEndTime, random.pickInteger(team.isYouth ? 10 : 60)),
        voided: random.pickInteger(20) === 0,
      })),
  );
  return [...deposits, correction, ...drinks];
}

export async function seedPots(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  for (const team of demoTeams) {
    const prices = pricesByTeamName[team.name];
    if (!prices) continue;
    const teamId = getId(team.name);
    const history = await buildHistory(demo, team, prices);
    await db
      .insertInto('potPrices')
      .values({ clubId, teamId, ...prices })
      .execute();
    await db
      .insertInto('potEntries')
      .values(history.map(entry => ({ ...entry, id: randomUUID(), clubId, teamId })))
      .execute();
  }
}
