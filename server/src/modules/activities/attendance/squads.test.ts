import { describe, expect, it } from 'vitest';

import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { assignMember, createMatch, createTraining } from '@dev/testing/factories/activities';
import { createClub, createTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createKeeper,
  createTeamMember,
  removeTeamRoles,
} from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { addLocalDays } from '../../../localDates';

const server = setUpTestServer();

async function setUpTeam(requiredPlayerCount: number | null = 11) {
  const club = await createClub(server);
  const team = await createTeam(club, { requiredPlayerCount });
  const otherTeam = await createTeam(club, { name: 'MO14-2', requiredPlayerCount: 8 });
  const coach = await createTeamMember(team, 'coach');
  const listSquads = async (as = coach) =>
    (await server.request('getHome', { as })).body.items.map(({ squad }) => squad);
  return { team, otherTeam, coach, listSquads };
}

describe('the squad of a match', () => {
  it("has the required size and the keepers' answers, on Home and in the detail", async () => {
    const { team, coach, listSquads } = await setUpTeam();
    const keeper = await createKeeper(team);
    await createTeamMember(team, 'player');
    const match = await createMatch(team);
    await sendAnswer(server, match, keeper);

    const { body } = await server.request('getMatch', { as: coach, params: { id: match.id } });

    const keepers = [{ memberId: keeper.id, state: 'present' }];
    expect(body.squad).toEqual({ requiredPlayerCount: 11, keepers });
    expect(body.participants?.filter(({ isKeeper }) => isKeeper)).toMatchObject(keepers);
    expect(await listSquads()).toEqual([body.squad]);
  });

  it('starts seven days before its date', async () => {
    const { team, listSquads } = await setUpTeam();
    for (const dayCount of [7, 8]) {
      const startsAt = addLocalDays(server.clock.now(), dayCount, team.club.timeZone);
      await createMatch(team, { startsAt });
    }

    expect(await listSquads()).toEqual([{ requiredPlayerCount: 11, keepers: [] }, undefined]);
  });

  it('is omitted for a training, a cancelled match and an ended match', async () => {
    const { team, listSquads } = await setUpTeam();
    await createTraining(team);
    await createMatch(team, { status: 'cancelled' });
    await createMatch(team, { startsAt: new Date(server.clock.now().getTime() - 2 * 3_600_000) });

    expect(await listSquads()).toEqual([undefined, undefined, undefined]);
  });

  it('is omitted for a player who is staff of another team', async () => {
    const { team, otherTeam, listSquads } = await setUpTeam();
    const player = await createTeamMember(team, 'player');
    await addTeamRole(otherTeam, player, 'coach');
    await createMatch(team);

    expect(await listSquads(player)).toEqual([undefined]);
  });

  it('is omitted for a team without a required size whose keeper has left', async () => {
    const { team, listSquads } = await setUpTeam(null);
    await removeTeamRoles(team, await createKeeper(team));
    await createMatch(team);

    expect(await listSquads()).toEqual([undefined]);
  });

  it("is of the caller's side in an internal match", async () => {
    const { team, otherTeam, listSquads } = await setUpTeam();
    await createKeeper(otherTeam);
    await createMatch(otherTeam, { opponentTeamId: team.id });

    expect(await listSquads()).toEqual([{ requiredPlayerCount: 11, keepers: [] }]);
  });

  it('has a keeper who is away as absent', async () => {
    const { team, listSquads } = await setUpTeam();
    const { localDate } = await createMatch(team);
    await createAbsencePeriod(await createKeeper(team), {
      startDate: localDate,
      endDate: localDate,
    });

    expect(await listSquads()).toMatchObject([{ keepers: [{ state: 'absent' }] }]);
  });

  it('includes a substitute who keeps goal in their own team', async () => {
    const { team, otherTeam, listSquads } = await setUpTeam();
    await createKeeper(team);
    const substitute = await createKeeper(otherTeam);
    await assignMember(await createMatch(team), substitute, 'substitute');

    const [squad] = await listSquads();

    expect(squad?.keepers).toContainEqual({ memberId: substitute.id, state: 'unknown' });
  });

  it('excludes a player of the team who keeps goal only in another team', async () => {
    const { team, otherTeam, listSquads } = await setUpTeam();
    const keeper = await createKeeper(team);
    await addTeamRole(team, await createKeeper(otherTeam), 'player');
    await createMatch(team);

    expect(await listSquads()).toMatchObject([{ keepers: [{ memberId: keeper.id }] }]);
  });

  it('has no keepers when the team has none of its own', async () => {
    const { team, otherTeam, listSquads } = await setUpTeam();
    await assignMember(await createMatch(team), await createKeeper(otherTeam), 'substitute');

    expect(await listSquads()).toMatchObject([{ keepers: [] }]);
  });
});
