import {
  type absencePeriodRoutes,
  type activityRoutes,
  type attendanceRoutes,
  type eventRoutes,
  type homeRoutes,
  type matchRoutes,
  type rotaRoutes,
  seasonAttendanceRoutes,
  type taskRoutes,
  type trainingRoutes,
} from '@stickside/contract';

import type { SampleClub, Samples } from './createSampleClub';
import { parseLinkQuery } from './parseLinkQuery';

type ActivityRoutes = typeof absencePeriodRoutes &
  typeof activityRoutes &
  typeof attendanceRoutes &
  typeof eventRoutes &
  typeof homeRoutes &
  typeof matchRoutes &
  typeof rotaRoutes &
  typeof seasonAttendanceRoutes &
  typeof taskRoutes &
  typeof trainingRoutes;

const day = { from: '2027-03-12T00:00:00Z', to: '2027-03-13T00:00:00Z' };
const times = { startsAt: '2027-03-20T09:00:00Z', endsAt: '2027-03-20T10:30:00Z' };

export function buildActivitySamples({ ids, members }: SampleClub): Samples<ActivityRoutes> {
  const id = ids.unused;
  const side = { teamId: ids.team };
  const attendanceExport = {
    params: { id: ids.team },
    body: { itemType: 'training', language: 'en' },
  } as const;
  const item = { ...side, itemType: 'match', itemId: ids.match } as const;
  const schedule = { ...side, ...times, locationIds: [ids.location] };
  const match = { params: { id: ids.match }, query: side };
  const training = { params: { id: ids.training } };
  const event = { params: { id: ids.event } };
  const task = { params: { id: ids.task } };
  const referee = { params: { id: ids.refereedMatch, memberId: members.player.id }, query: side };
  const assignments = {
    refereeMemberIds: [members.admin.id],
    substituteIds: [members.otherTeamPlayer.id],
  };
  const matchBody = {
    ...schedule,
    homeTeamId: ids.team,
    opponentTeamId: ids.opponentTeam,
    opponent: 'MO14-2',
    isHome: true,
    isPractice: true,
    ...assignments,
  };
  const trainingBody = { ...schedule, trainerIds: [members.staff.id] };
  const eventBody = { ...schedule, title: 'Barbecue' };
  const taskBody = { title: 'Fruit', assigneeId: members.parent.id };
  const locationChanges = { addedIds: [ids.location], removedIds: [ids.parentLocation] };
  const trainerChanges = { addedIds: [members.player.id], removedIds: [members.parent.id] };
  const absence = {
    memberIds: [members.player.id],
    startDate: '2027-04-24',
    endDate: '2027-05-09',
  };
  return {
    listAbsencePeriods: {},
    createAbsencePeriods: { body: absence },
    updateAbsencePeriods: { body: { ...absence, ids: [ids.absencePeriod] } },
    deleteAbsencePeriod: { params: { id: ids.absencePeriod } },

    getHome: { query: { teamIds: ids.team } },
    getWeekDetails: { query: { teamIds: ids.team } },
    getAttendance: { query: item },
    setAttendance: { body: { ...item, memberId: members.player.id, state: 'absent' } },
    sendReminder: { body: item },
    listDayActivities: { query: day },
    cancelActivities: { body: { ids: [ids.match, ids.training] } },

    listMatches: {},
    listResults: {},
    getRefereePlan: { query: { date: '2027-03-12' } },
    createMatch: { body: { ...matchBody, id } },
    getMatch: match,
    updateMatch: { ...match, body: { ...matchBody, locationChanges } },
    deleteMatch: match,
    cancelMatch: { ...match, body: side },
    restoreMatch: { ...match, body: side },
    addReferee: { ...match, body: { memberId: members.admin.id } },
    removeReferee: { ...match, params: { id: ids.match, memberId: members.parent.id } },
    acceptRefereeing: referee,
    declineRefereeing: referee,
    addRefereeName: { ...match, body: { name: 'J. Visser' } },
    removeRefereeName: { ...match, query: { ...side, name: 'J. Visser' } },
    addSubstitute: { ...match, body: { memberId: members.otherTeamPlayer.id } },
    removeSubstitute: { ...match, params: { id: ids.match, memberId: members.otherTeamPlayer.id } },
    updateAssignments: { ...match, body: { add: assignments, remove: assignments } },
    listMatchCandidates: { params: match.params, query: { substituteTeamId: ids.team } },

    listTrainings: { query: day },
    createTraining: { body: { ...trainingBody, id } },
    createTrainingSeries: { body: { ...trainingBody, id, repeatUntil: '2027-04-03' } },
    getTraining: training,
    updateTraining: { ...training, body: { ...trainingBody, locationChanges, trainerChanges } },
    deleteTraining: training,
    cancelTraining: training,
    restoreTraining: training,

    createEvent: { body: { ...eventBody, id } },
    getEvent: event,
    updateEvent: { ...event, body: { ...eventBody, locationChanges } },
    deleteEvent: event,
    cancelEvent: event,
    restoreEvent: event,

    createTask: { ...match, body: { ...taskBody, ...side, id } },
    listTaskCandidates: match,
    updateTask: { ...task, body: taskBody },
    deleteTask: task,
    acceptTask: task,
    declineTask: task,
    completeTask: task,
    volunteerForTask: { params: { id: ids.volunteerTask } },
    createEventTask: { ...event, body: { ...taskBody, id } },
    listEventTaskCandidates: event,

    getSeasonAttendance: { params: { id: ids.team }, query: { itemType: 'training' } },
    createAttendanceExportLink: attendanceExport,
    async downloadAttendanceExport({ request }) {
      const { body } = await request('createAttendanceExportLink', {
        as: members.staff,
        ...attendanceExport,
      });
      return { query: parseLinkQuery(body, seasonAttendanceRoutes.downloadAttendanceExport.query) };
    },

    listTeamTasks: { params: { id: ids.team } },
    async fillRota(server) {
      const params = { id: ids.team };
      const body = {
        endDate: '2027-06-30',
        slots: [{ title: 'Fruit', count: 1, matches: 'all' as const }],
      };
      const preview = await server.request('fillRota', {
        as: members.staff,
        params,
        query: { dryRun: 'true' },
        body,
      });
      // The first item needs an `assigneeId`, and every member has a clash with the earliest match.
      const expectedAssignments = preview.body.items
        .map(({ matchId, title, assigneeId }) => ({ matchId, title, assigneeId }))
        .reverse();
      return { params, body: { ...body, expectedAssignments } };
    },
  };
}
