import { describe, expect, it } from 'vitest';

import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { createMatch, createTraining } from '@dev/testing/factories/activities';
import { createAnswer } from '@dev/testing/factories/answers';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createMember, createTeamMember } from '@dev/testing/factories/members';
import { MemberImporter } from '@dev/testing/MemberImporter';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createScenario() {
  const team = await createClubTeam(server);
  const as = await createTeamMember(team, 'coach', { name: 'Pieter Mulder', isAdmin: true });
  const member = await createMember(team.club);
  const params = { id: team.id };
  const memberId = member.id;
  return {
    team,
    member,
    addRole: role => server.request('addTeamRole', { as, params, body: { memberId, role } }),
    removeRole: role =>
      server.request('removeTeamRole', { as, params: { ...params, memberId, role } }),
    setArchived: isArchived => server.request('updateTeam', { as, params, body: { isArchived } }),
    importPlayer: role =>
      new MemberImporter(server, as).saveFile([
        'Name,E-mail,Team,Role',
        `Isa Smit,isa-${team.id}@example.org,${team.name},${role}`,
      ]),
    /** Creates a training, and advances the clock past its end. */
    completeTraining: async () => {
      const training = await createTraining(team);
      server.clock.advanceMinutes(2 * 24 * 60);
      return training;
    },
    readPlayer: async () =>
      (await server.request('getSeasonAttendance', { as, params })).body.items[0],
  };
}

describe('an activity from before a player joined', () => {
  it('does not count without an answer', async () => {
    const { addRole, completeTraining, readPlayer } = await createScenario();
    await completeTraining();

    await addRole('player');
    await completeTraining();

    expect(await readPlayer()).toMatchObject({ states: '-u', presentCount: 0, activityCount: 1 });
  });

  it('counts with an answer', async () => {
    const { member, addRole, completeTraining, readPlayer } = await createScenario();
    await createAnswer(await completeTraining(), member);

    await addRole('player');

    expect(await readPlayer()).toMatchObject({ states: 'p', presentCount: 1, activityCount: 1 });
  });

  it('does not count with an answer for the other side of an internal match', async () => {
    const { team, member, addRole, readPlayer } = await createScenario();
    const match = await createMatch(await createTeam(team.club, { name: 'MO14-3' }), {
      startsAt: '2027-03-06T09:00:00Z',
      opponentTeamId: team.id,
    });
    await createAnswer(match, member);

    await addRole('player');

    expect((await readPlayer()).states).toBe('-');
  });

  it.each([false, true])('does not count in an absence period (isDeleted: %s)', async isDeleted => {
    const { member, addRole, completeTraining, readPlayer } = await createScenario();
    const { id } = await createAbsencePeriod(member, {
      startDate: '2027-03-11',
      endDate: '2027-03-31',
    });
    await completeTraining();
    await addRole('player');
    await completeTraining();

    if (isDeleted) await server.request('deleteAbsencePeriod', { as: member, params: { id } });

    expect((await readPlayer()).states).toBe('-a');
  });

  it('does not count for a trainer who becomes a player', async () => {
    const { addRole, completeTraining, readPlayer } = await createScenario();
    await addRole('trainer');
    await completeTraining();

    await addRole('player');

    expect((await readPlayer()).states).toBe('-');
  });

  it('does not count between leaving and joining again', async () => {
    const { addRole, removeRole, completeTraining, readPlayer } = await createScenario();

    for (const changeRole of [addRole, removeRole, addRole]) {
      await changeRole('player');
      await completeTraining();
    }

    expect((await readPlayer()).states).toBe('u-u');
  });
});

describe('the joining date', () => {
  it('stays when the role player is replaced by captain', async () => {
    const { addRole, removeRole, completeTraining, readPlayer } = await createScenario();
    await addRole('player');
    await completeTraining();

    await removeRole('player');
    await addRole('captain');

    expect((await readPlayer()).states).toBe('u');
  });

  it.each(['player', 'captain'])(
    'is that of the first import after a re-import as %s',
    async role => {
      const { importPlayer, completeTraining, readPlayer } = await createScenario();
      await completeTraining();
      await importPlayer('player');
      await completeTraining();

      await importPlayer(role);

      expect((await readPlayer()).states).toBe('-u');
    },
  );

  it("is deleted with the member's account", async () => {
    const { member, addRole } = await createScenario();
    await addRole('player');

    await server.request('deleteMe', { as: member });

    const periods = server.db.selectFrom('playerPeriods').where('memberId', '=', member.id);
    expect(await periods.selectAll().execute()).toEqual([]);
  });

  it('stays when the team is archived and restored', async () => {
    const { addRole, setArchived, completeTraining, readPlayer } = await createScenario();
    await addRole('player');
    await completeTraining();

    await setArchived(true);
    await setArchived(false);
    await completeTraining();
    await addRole('captain');

    expect((await readPlayer()).states).toBe('uu');
  });
});
