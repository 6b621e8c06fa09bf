import {
  assignMember,
  createMatch,
  createTask,
  createTraining,
} from '../../testing/factories/activities';
import { createMember } from '../../testing/factories/members';
import { sendAnswer } from '../../testing/sendAnswer';
import type { FeatureClub } from './FeatureClub';

/** The first training precedes the players' roles. The second one's trainer then leaves the team. */
async function insertPastTrainings(club: FeatureClub): Promise<void> {
  const { request, team, manager, child, trainer } = club;
  await createTraining(team, { startsAt: '2027-02-23T17:00:00Z' });
  const training = await createTraining(team, { startsAt: '2027-03-09T17:00:00Z' });
  await assignMember(training, trainer, 'trainer');
  await sendAnswer(club, training, child, { as: manager, isDefault: true });
  await request('removeTeamRole', {
    params: { id: team.id, memberId: trainer.id, role: 'trainer' },
  });
}

/** Of three trainings, the second is moved, and the third is in the child's absence period. */
async function insertSeries({ request, team, child, parent }: FeatureClub): Promise<void> {
  const { body: series } = await request('createTrainingSeries', {
    body: {
      teamId: team.id,
      startsAt: '2027-03-16T17:00:00Z',
      endsAt: '2027-03-16T18:00:00Z',
      repeatUntil: '2027-03-30',
    },
  });
  await request('updateTraining', {
    params: { id: String(series.items[1]?.id) },
    body: { startsAt: '2027-03-24T16:00:00Z', endsAt: '2027-03-24T17:00:00Z' },
  });
  await request('createAbsencePeriods', {
    as: parent,
    body: {
      memberIds: [child.id],
      startDate: '2027-03-29',
      endDate: '2027-03-31',
      reason: 'School camp',
      idempotencyKey: 'school-camp',
    },
  });
}

async function insertReferees(club: FeatureClub, matchId: string): Promise<void> {
  const { request, team, parent } = club;
  const referee = await createMember(team.club, { name: 'Joost Hendriks' });
  await request('updateMember', {
    params: { id: referee.id },
    body: { isRefereeCoordinator: true },
  });
  await request('updateMatch', {
    params: { id: matchId },
    body: { refereeMemberIds: [referee.id, parent.id], requiredRefereeCount: 1 },
  });
  await request('acceptRefereeing', { as: referee, params: { id: matchId, memberId: referee.id } });
  await request('declineRefereeing', {
    as: parent,
    params: { id: matchId, memberId: parent.id },
    body: { reason: 'Working' },
  });
}

/** Inserts a match with duties, a dropout and a manual reminder. */
async function insertMatch(club: FeatureClub): Promise<void> {
  const { server, request, team, parent, keeper } = club;
  const match = await createMatch(team, {
    startsAt: '2027-03-12T16:00:00Z',
    opponent: 'Kievit JO12-1',
  });
  await insertReferees(club, match.id);
  const task = await createTask(match, { assigneeId: parent.id });
  await request('declineTask', { as: parent, params: { id: task.id }, body: { reason: 'No car' } });
  await request('createTask', {
    params: { id: match.id },
    body: { title: 'Fruit', isOpenToVolunteers: true },
  });
  await sendAnswer(club, match, keeper);
  server.clock.advanceMinutes(5);
  await sendAnswer(club, match, keeper, { state: 'absent', reason: 'Ankle' });
  await request('sendReminder', { body: { itemType: 'match', itemId: match.id } });
}

async function insertTeamEvent(club: FeatureClub): Promise<void> {
  const { request, team, child, parent } = club;
  const { body: location } = await request('createLocation', {
    body: { name: 'The Jansen family', address: 'Dorpsstraat 12', teamId: team.id },
  });
  const { body: event } = await request('createEvent', {
    body: {
      teamId: team.id,
      title: 'Barbecue',
      startsAt: '2027-03-20T16:00:00Z',
      endsAt: '2027-03-20T19:00:00Z',
      locationIds: [location.id],
      answerDeadline: '2027-03-18',
      question: 'Any allergies?',
    },
  });
  const answer = { as: parent, reply: 'No nuts', sequenceNumber: 1 };
  await sendAnswer(club, { id: event.id, type: 'event' }, child, answer);
}

async function insertClubEvent(club: FeatureClub): Promise<void> {
  const { body: event } = await club.request('createEvent', {
    body: {
      teamId: null,
      title: 'Club party',
      startsAt: '2027-03-27T18:00:00Z',
      endsAt: '2027-03-27T22:00:00Z',
    },
  });
  await sendAnswer(club, { id: event.id, type: 'event' }, club.parent);
}

/** The id is fixed, so that each recording gives the same address. */
async function insertCalendarFeed({ server, parent }: FeatureClub): Promise<void> {
  const feed = { id: '00000000-0000-4000-8000-000000000001', memberId: parent.id };
  await server.db.insertInto('calendarFeeds').values(feed).execute();
}

export async function insertActivityRows(club: FeatureClub): Promise<void> {
  await insertPastTrainings(club);
  await insertSeries(club);
  await insertMatch(club);
  await insertTeamEvent(club);
  await insertClubEvent(club);
  await insertCalendarFeed(club);
}
