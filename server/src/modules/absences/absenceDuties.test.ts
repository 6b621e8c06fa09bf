import { describe, expect, it } from 'vitest';

import { createAbsenceScenario } from '@dev/testing/absenceScenario';
import { assignMember, createTask } from '@dev/testing/factories/activities';
import { createDevice } from '@dev/testing/factories/devices';
import { createAdmin } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createDriverScenario() {
  const scenario = await createAbsenceScenario(server);
  await createDevice(scenario.manager);
  await createTask(scenario.match, { title: 'Driver', assigneeId: scenario.parent.id });
  return { ...scenario, memberIds: [scenario.parent.id] };
}

describe('a duty in an absence period', () => {
  it('is listed by the dry run', async () => {
    const { parent, memberIds, addPeriod } = await createDriverScenario();

    const { body } = await addPeriod({ memberIds }, 'true');

    expect(body).toMatchObject({
      duties: [{ type: 'task', title: 'Driver', memberId: parent.id }],
      notifiedCount: 1,
    });
  });

  it('is not reported in a dry run', async () => {
    const { memberIds, addPeriod } = await createDriverScenario();

    await addPeriod({ memberIds }, 'true');

    expect(await server.deliverNotifications()).toEqual([]);
  });

  it('is reported to the manager, without the reason', async () => {
    const { memberIds, addPeriod } = await createDriverScenario();

    await addPeriod({ memberIds });

    expect(await server.deliverNotifications()).toMatchObject([
      { title: 'Sanne Visser is away: Driver', body: expect.not.stringContaining('Holiday') },
    ]);
  });

  it('is not reported again after an edit', async () => {
    const { memberIds, addPeriod, editPeriods } = await createDriverScenario();
    await addPeriod({ memberIds });
    await server.deliverNotifications();
    server.pushSender.sentMessages.length = 0;

    await editPeriods({ endDate: '2027-04-04' });

    expect(await server.deliverNotifications()).toEqual([]);
  });

  it('is reported when its match moves into the period', async () => {
    const { team, match, memberIds, addPeriod } = await createDriverScenario();
    await addPeriod({ memberIds, startDate: '2027-03-27' });

    await server.request('updateMatch', {
      as: await createAdmin(team.club),
      params: { id: match.id },
      body: { startsAt: '2027-03-27T10:00:00Z' },
    });

    expect(await server.deliverNotifications()).toMatchObject([
      { body: expect.stringContaining('Sanne Visser is away: Driver') },
    ]);
  });

  it('is reported when its match is restored', async () => {
    const { team, match, memberIds, addPeriod } = await createDriverScenario();
    const input = { as: await createAdmin(team.club), params: { id: match.id } };
    await server.request('cancelMatch', input);
    await addPeriod({ memberIds });

    await server.request('restoreMatch', input);

    expect((await server.deliverNotifications()).at(-1)?.body).toContain(
      'Sanne Visser is away: Driver',
    );
  });

  it("is marked on the manager's list of duties", async () => {
    const { team, manager, memberIds, addPeriod } = await createDriverScenario();
    await addPeriod({ memberIds });

    const { body } = await server.request('listTeamTasks', {
      as: manager,
      params: { id: team.id },
    });

    expect(body.items).toMatchObject([{ isAssigneeAway: true }]);
  });

  it('is reported for a referee', async () => {
    const { match, parent, manager, addPeriod } = await createAbsenceScenario(server);
    await createDevice(manager);
    await assignMember(match, parent, 'referee');

    await addPeriod({ memberIds: [parent.id] });

    expect(await server.deliverNotifications()).toMatchObject([
      { title: 'Sanne Visser is away: Referee' },
    ]);
  });
});

describe.each(['listTaskCandidates', 'listMatchCandidates'] as const)('%s', routeName => {
  it('marks a member who is away', async () => {
    const { match, parent, manager, addPeriod } = await createAbsenceScenario(server);
    await addPeriod({ memberIds: [parent.id] });

    const { body } = await server.request(routeName, { as: manager, params: { id: match.id } });

    expect(body.items.find(({ id }) => id === parent.id)?.clash?.type).toBe('away');
  });

  it('does not mark a member who has since answered present', async () => {
    const { match, child, manager, addPeriod } = await createAbsenceScenario(server);
    await addPeriod();
    await sendAnswer(server, match, child);

    const { body } = await server.request(routeName, { as: manager, params: { id: match.id } });

    expect(body.items.map(({ clash }) => clash?.type)).not.toContain('away');
  });
});
