import { randomUUID } from 'node:crypto';

import { createContract, createHourEntry } from '../../testing/factories/hours';
import { createTeamMember } from '../../testing/factories/members';
import { createMessage } from '../../testing/factories/messages';
import { createPotEntry, createPotPrices } from '../../testing/factories/pot';
import type { FeatureClub } from './FeatureClub';

async function insertSquad({ request, team, keeper, formerPlayer }: FeatureClub): Promise<void> {
  const params = { id: team.id };
  const players = [{ memberId: keeper.id, shirtNumber: 16, isKeeper: true }];
  await request('removeTeamRole', {
    params: { ...params, memberId: formerPlayer.id, role: 'player' },
  });
  await request('updateTeamPlayers', { params, body: { players } });
  await request('updateTeamSettings', {
    params,
    body: { requiredPlayerCount: 8, reminderScope: 'all' },
  });
}

async function insertPotEntries({ request, team, child, keeper }: FeatureClub): Promise<void> {
  await createPotPrices(team);
  const { id } = await createPotEntry(team, keeper, { kind: 'lemonade', amountCents: 100 });
  await request('voidPotEntry', { params: { id } });
  await request('createPotRound', {
    body: {
      id: randomUUID(),
      teamId: team.id,
      drinks: [{ memberId: child.id, kind: 'lemonade', units: 2, expectedPriceCents: 100 }],
    },
  });
}

/** Inserts a report of a message whose author then deletes their account. */
async function insertMessages({ request, team, parent }: FeatureClub): Promise<void> {
  const author = await createTeamMember(team, 'parent', { name: 'Rob Peters' });
  const { id } = await createMessage(team, author);
  await request('acceptMessageRules', { as: parent });
  await request('reportMessage', { as: parent, params: { id }, body: { reason: 'Unkind' } });
  await request('deleteMe', { as: author });
}

async function insertChangedContract({ request, parent }: FeatureClub): Promise<void> {
  const contract = await createContract(parent, { hoursPerWeek: 6 });
  for (const date of ['2027-03-02', '2027-03-09']) await createHourEntry(contract, { date });
  await request('updateContract', { params: { id: contract.id }, body: { hoursPerWeek: 8 } });
}

export async function insertTeamRows(club: FeatureClub): Promise<void> {
  await insertSquad(club);
  await insertPotEntries(club);
  await insertMessages(club);
  await insertChangedContract(club);
}
