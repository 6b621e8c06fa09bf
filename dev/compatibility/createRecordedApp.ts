import { createHash } from 'node:crypto';

import type { Services } from '@domain/services/Services';

import { FakeClock } from '../FakeClock';
import type { FakeServer } from '../fakeServer/FakeServer';
import { buildFamily, buildRotaTask, buildTeamTasks } from '../fakeServer/fixtures/duties';
import { buildMatchDetail, buildParticipant } from '../fakeServer/fixtures/matches';
import { buildNewsItem } from '../fakeServer/fixtures/news';
import { buildEventDetail, buildTrainingDetail } from '../fakeServer/fixtures/planning';
import { buildPot } from '../fakeServer/fixtures/pot';
import { buildPlayerSeason } from '../fakeServer/fixtures/seasonAttendance';
import { childFixture, createFixtureId, memberFixture } from '../fakeServer/fixtures/session';
import {
  buildStandingRow,
  personalTeamFixture as team,
  pouleFixture,
} from '../fakeServer/fixtures/teams';
import { TestApp } from '../testing/TestApp';

const child = buildParticipant({ memberId: childFixture.id, name: childFixture.name });
const absentChild = buildParticipant({ ...child, state: 'absent', reason: 'Dentist' });
const teammate = buildParticipant({ memberId: createFixtureId(), name: 'Noor Bakker' });

const training = buildTrainingDetail({
  startsAt: '2027-03-12T18:00:00.000Z',
  attendance: [absentChild],
  participants: [absentChild],
});
const match = buildMatchDetail({
  startsAt: '2027-03-13T09:30:00.000Z',
  participants: [buildParticipant(), teammate],
  canAnswerForAll: true,
});
const event = buildEventDetail({
  startsAt: '2027-03-14T16:00:00.000Z',
  question: 'Any allergies?',
  attendance: [child],
  participants: [child],
});

function respondToTeamRoutes(server: FakeServer): void {
  const family = buildFamily('Anouk Bakker', teammate.name);
  const tasks = [buildRotaTask(match, 'Driver', family)];
  const standings = { team, poule: pouleFixture, canEdit: false, items: [buildStandingRow()] };
  server.respond('getTeamSchedule', { team, items: [], trainings: [training] });
  server.respond('getTeamStandings', standings);
  server.respond(
    'listTeamTasks',
    buildTeamTasks({ items: tasks, families: [family], activities: [match] }),
  );
  server.respond('getSeasonAttendance', {
    items: [buildPlayerSeason(memberFixture.name, 'p')],
    activities: [{ id: createFixtureId(), date: '2027-03-05' }],
  });
  server.respond('getPot', buildPot({ canManage: true }));
  server.hang('createPotEntry');
  server.hang('createPotRound');
}

function respondToClubRoutes(server: FakeServer): void {
  const newsItem = buildNewsItem({ title: 'New turf', publishedAt: '2027-03-11T08:00:00.000Z' });
  const inboxEntry = {
    id: createFixtureId(),
    kind: 'news',
    topic: null,
    title: newsItem.title,
    body: newsItem.body,
    data: { type: 'news', id: newsItem.id },
    isRead: true,
    createdAt: newsItem.publishedAt,
  } as const;
  const period = { startDate: '2027-04-24', endDate: '2027-05-09', reason: 'Holiday' };
  const referees = {
    requiredRefereeCount: 2,
    referees: [],
    refereeMembers: [],
    refereeDeclines: [],
  };
  server.respond('getWeekDetails', {
    matches: [match],
    otherMatchSides: [],
    trainings: [training],
    events: [event],
  });
  server.respond('listNews', { items: [newsItem], sponsors: [], canCreate: false });
  server.respond('listNotifications', { items: [inboxEntry], unreadCount: 0 });
  server.respond('listAbsencePeriods', {
    items: [{ ...period, id: createFixtureId(), memberId: childFixture.id }],
  });
  server.respond('getRefereePlan', {
    date: '2027-03-13',
    previousDate: null,
    nextDate: null,
    items: [{ ...match, ...referees }],
  });
}

/** The app stores only a response that has an ETag, which `FakeServer` does not send. */
function addEtags(fetch: Services['fetch']): Services['fetch'] {
  return async (url, init) => {
    const response = await fetch(url, init);
    const bodyText = await response.clone().text();
    response.headers.set('etag', `W/"${createHash('sha1').update(bodyText).digest('base64')}"`);
    return response;
  };
}

/** Returns the app of a parent who also manages the team's pot and coordinates the referees. */
export function createRecordedApp(): TestApp {
  const app = new TestApp({
    member: { children: [childFixture], isRefereeCoordinator: true },
    agenda: [training, match, event],
  });
  const { server, services } = app;
  // TestApp's own time depends on the machine's time zone.
  services.clock.setTime(new FakeClock().now());
  services.push.permission = 'undetermined';
  services.fetch = addEtags(services.fetch);
  respondToTeamRoutes(server);
  respondToClubRoutes(server);
  return app;
}
