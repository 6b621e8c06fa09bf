import type { AbsenceChange, Participant, RouteInput } from '@stickside/contract';

import { createMatch, type TestActivity } from './factories/activities';
import { createClubTeam, type TestTeam } from './factories/clubs';
import { createParent, createTeamMember, type TestMember } from './factories/members';
import type { TestResponse, TestServer } from './TestServer';

type PeriodBody = Partial<RouteInput<'createAbsencePeriods'>['body']>;

/** A team with a match on 20 March 2027. The parent sends each write, a minute from other requests. */
interface AbsenceScenario extends Record<'child' | 'parent' | 'manager', TestMember> {
  team: TestTeam;
  match: TestActivity;
  /** By default the child is away from 15 to 28 March 2027. */
  addPeriod: (body?: PeriodBody, dryRun?: 'true') => Promise<TestResponse<AbsenceChange>>;
  /** Changes all periods of the family together. */
  editPeriods: (body: PeriodBody) => Promise<TestResponse<AbsenceChange>>;
  removeFirstPeriod: () => Promise<unknown>;
  /** Reads the child's row on the attendance list, by default of the match and as the manager. */
  getChildRow: (activity?: TestActivity, as?: TestMember) => Promise<Participant | undefined>;
}

export async function createAbsenceScenario(server: TestServer): Promise<AbsenceScenario> {
  const team = await createClubTeam(server);
  const child = await createTeamMember(team, 'player', { name: 'Fleur Visser' });
  const parent = await createParent(child, { name: 'Sanne Visser' });
  const manager = await createTeamMember(team, 'manager', { language: 'en' });
  const match = await createMatch(team, { startsAt: '2027-03-20T10:00:00Z' });
  const defaults = { memberIds: [child.id], startDate: '2027-03-15', endDate: '2027-03-28' };

  function advanceClock(): void {
    server.clock.advanceMinutes(1);
  }

  async function sendWrite<Result>(
    sendRequest: (ids: string[]) => Promise<Result>,
  ): Promise<Result> {
    const { body } = await server.request('listAbsencePeriods', { as: parent });
    advanceClock();
    return sendRequest(body.items.map(({ id }) => id)).finally(advanceClock);
  }

  return {
    team,
    child,
    parent,
    manager,
    match,
    addPeriod: (body, dryRun) =>
      sendWrite(() =>
        server.request('createAbsencePeriods', {
          as: parent,
          query: { dryRun },
          body: { ...defaults, reason: 'Holiday', ...body },
        }),
      ),
    editPeriods: body =>
      sendWrite(ids =>
        server.request('updateAbsencePeriods', { as: parent, body: { ...body, ids } }),
      ),
    removeFirstPeriod: () =>
      sendWrite(([id = '']) =>
        server.request('deleteAbsencePeriod', { as: parent, params: { id } }),
      ),
    async getChildRow({ type, id } = match, as = manager) {
      const query = { itemType: type, itemId: id };
      const { body } = await server.request('getAttendance', { as, query });
      return body.items.find(row => row.memberId === child.id);
    },
  };
}
