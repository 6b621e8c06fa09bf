import type { PickItem } from '../createPicker';
import { buildCsvFile } from '../factories/importFiles';
import type { ClubSnapshot } from './clubSnapshot';
import type { ChangeClub } from './createChangeClub';

interface ChangeInput extends ChangeClub {
  snapshot: ClubSnapshot;
  pickItem: PickItem;
}

/** One way to change a club. A request that the server rejects must change nothing. */
interface ClubChange {
  sendRequest: (input: ChangeInput) => Promise<{ status: number }>;
  endsMemberships?: boolean;
}

/** The first has passed at the start of a test, and the next two pass during it. */
const dates = ['2027-03-06', '2027-03-13', '2027-03-17', '2027-03-20', '2027-03-27'];

function pickTimes(pickItem: PickItem): { startsAt: string; endsAt: string } {
  const date = pickItem(dates);
  const hour = pickItem([10, 17]);
  return { startsAt: `${date}T${hour}:00:00Z`, endsAt: `${date}T${hour + 1}:30:00Z` };
}

function pickActivity({ snapshot, pickItem }: ChangeInput, type: string): { id: string } {
  return { id: pickItem(snapshot.activities.filter(activity => activity.type === type)).id };
}

function pickMemberId({ members, pickItem }: ChangeInput): string {
  return pickItem(members).id;
}

export const clubChanges: Record<string, ClubChange> = {
  moveMatch: {
    sendRequest: input =>
      input.server.request('updateMatch', {
        as: input.admin,
        params: pickActivity(input, 'match'),
        body: pickTimes(input.pickItem),
      }),
  },
  moveEvent: {
    sendRequest: input =>
      input.server.request('updateEvent', {
        as: input.admin,
        params: pickActivity(input, 'event'),
        body: pickTimes(input.pickItem),
      }),
  },
  moveTrainings: {
    sendRequest: input =>
      input.server.request('updateTraining', {
        as: input.admin,
        params: pickActivity(input, 'training'),
        body: {
          ...pickTimes(input.pickItem),
          scope: input.pickItem(['single', 'following'] as const),
        },
      }),
  },
  importMatches: {
    sendRequest({ server, admin, teams, pickItem }) {
      const rows = teams.map(
        ({ name }) =>
          `${name},${pickItem(dates)},${pickItem(['10:00', '18:00'])},Duinrand ${name},Zwaluwen MO14-2`,
      );
      return server.request('importMatches', {
        as: admin,
        file: buildCsvFile('Match number,Date,Time,Home,Away', ...rows),
      });
    },
  },
  cancelSeveral: {
    sendRequest(input) {
      const ids = ['match', 'match', 'training'].map(type => pickActivity(input, type).id);
      return input.server.request('cancelActivities', { as: input.admin, body: { ids } });
    },
  },
  restoreMatch: {
    sendRequest: input =>
      input.server.request('restoreMatch', {
        as: input.admin,
        params: pickActivity(input, 'match'),
      }),
  },
  assignMembers: {
    sendRequest: input =>
      input.server.request('updateMatch', {
        as: input.admin,
        params: pickActivity(input, 'match'),
        body: { refereeMemberIds: [pickMemberId(input)], substituteIds: [pickMemberId(input)] },
      }),
  },
  editTask: {
    sendRequest: input =>
      input.server.request('updateTask', {
        as: input.admin,
        params: { id: input.pickItem(input.snapshot.tasks).id },
        body: { assigneeId: pickMemberId(input), title: input.pickItem(['Driver', 'Laundry']) },
      }),
  },
  toggleRole: {
    endsMemberships: true,
    sendRequest(input) {
      const { server, admin: as, snapshot } = input;
      const { id } = input.pickItem(input.teams);
      const body = { memberId: pickMemberId(input), role: 'player' } as const;
      const role = snapshot.roles.find(
        ({ teamId, memberId }) => teamId === id && memberId === body.memberId,
      )?.role;
      return role
        ? server.request('removeTeamRole', { as, params: { ...body, id, role } })
        : server.request('addTeamRole', { as, params: { id }, body });
    },
  },
  toggleParentLink: {
    endsMemberships: true,
    sendRequest(input) {
      const { server, admin: as, snapshot } = input;
      const parentId = pickMemberId(input);
      const link = snapshot.links.find(candidate => candidate.parentId === parentId);
      return link
        ? server.request('deleteParentLink', { as, params: link })
        : server.request('createParentLink', {
            as,
            body: { parentId, childId: pickMemberId(input) },
          });
    },
  },
  archiveTeam: {
    endsMemberships: true,
    sendRequest: ({ server, admin, teams, pickItem }) =>
      server.request('updateTeam', {
        as: admin,
        params: { id: pickItem(teams).id },
        body: { isArchived: pickItem([true, false, false]) },
      }),
  },
  deactivateMember: {
    endsMemberships: true,
    sendRequest: input =>
      input.server.request('deactivateMember', {
        as: input.admin,
        params: { id: pickMemberId(input) },
      }),
  },
};
