import { describe, expect, it } from 'vitest';

import {
  matchesFile,
  membersFile,
  membersImportId,
  pouleFile,
} from '@dev/compatibility/importedFiles';
import { fixtureTokens, listReleaseVersions } from '@dev/compatibility/releaseFixtures';
import { readCalendarFeed } from '@dev/testing/readCalendarFeed';
import { setUpReleaseServer } from '@dev/testing/setUpReleaseServer';

import { sendAutomaticReminders } from '../modules/reminders/sendAutomaticReminders';

const manager = { token: fixtureTokens.manager };
const parent = { token: fixtureTokens.parent };
const dryRun = { as: manager, query: { dryRun: 'true' } };

/** The parent's address as 1.1.0 issued it, which a subscribed calendar has stored. */
const feedPath =
  '/calendar.ics?token=00000000-0000-4000-8000-000000000001A-V0sL4QocHV3Vco-ysU1i8jJZc7ZRhR_4a-zqc1Xws';

describe.each(listReleaseVersions('1.1.0'))('the feature club of release %s', version => {
  const server = setUpReleaseServer(version);

  async function getTeamRequest(as = manager) {
    const { body } = await server.request('getMe', { as: manager });
    return { as, params: { id: String(body.familyRoles[0]?.teamId) } };
  }

  async function getAgendaItem(date: string) {
    const { body } = await server.request('getHome', { as: parent });
    return body.items.find(({ startsAt }) => startsAt.startsWith(date));
  }

  async function getActivityRequest(date: string) {
    return { as: manager, params: { id: String((await getAgendaItem(date))?.id) } };
  }

  async function getMatch() {
    return (await server.request('getMatch', await getActivityRequest('2027-03-12'))).body;
  }

  async function getInbox() {
    return (await server.request('listNotifications', { as: parent })).body;
  }

  describe('activities', () => {
    it('returns the previous start of a moved training', async () => {
      expect(await getAgendaItem('2027-03-24')).toMatchObject({
        movedFrom: { date: '2027-03-23', startsAt: '2027-03-23T17:00:00.000Z' },
      });
    });

    it('returns the exception of a series', async () => {
      const { body } = await server.request('getTraining', await getActivityRequest('2027-03-16'));

      expect(body.followingExceptions).toMatchObject([{ startsAt: '2027-03-24T16:00:00.000Z' }]);
    });

    it('returns the absence period', async () => {
      const { body } = await server.request('listAbsencePeriods', { as: parent });

      expect(body.items).toMatchObject([
        { startDate: '2027-03-29', endDate: '2027-03-31', reason: 'School camp' },
      ]);
    });

    it('applies the absence period to a training', async () => {
      expect(await getAgendaItem('2027-03-30')).toMatchObject({
        attendance: [{ state: 'absent', reason: 'School camp', awayUntil: '2027-03-31' }],
      });
    });

    it("returns a team event's deadline, question, reply and location", async () => {
      const { body } = await server.request('getEvent', await getActivityRequest('2027-03-20'));

      expect(body).toMatchObject({
        answerDeadline: '2027-03-18',
        question: 'Any allergies?',
        participants: expect.arrayContaining([expect.objectContaining({ reply: 'No nuts' })]),
        locations: [{ name: 'The Jansen family', isTeamOnly: true }],
      });
    });

    it('returns the answer to a club event', async () => {
      expect(await getAgendaItem('2027-03-27')).toMatchObject({
        team: null,
        attendance: [{ name: 'Sanne Visser', state: 'present' }, { state: 'unknown' }],
      });
    });

    it("returns the referees' responses", async () => {
      expect(await getMatch()).toMatchObject({
        requiredRefereeCount: 1,
        refereeMembers: [{ name: 'Joost Hendriks', state: 'accepted' }],
        refereeDeclines: [{ name: 'Sanne Visser', reason: 'Working' }],
      });
    });

    it('returns the declined task and the task for volunteers', async () => {
      expect((await getMatch()).tasks).toMatchObject([
        { title: 'Driver', declines: [{ name: 'Sanne Visser', reason: 'No car' }] },
        { title: 'Fruit', isOpenToVolunteers: true },
      ]);
    });

    it("counts the season's attendance from the start of each player's role", async () => {
      const { body } = await server.request('getSeasonAttendance', await getTeamRequest());

      expect(body.items).toMatchObject([
        { name: 'Sem Demir', states: '-u' },
        { name: 'Tijn Visser', states: '-p' },
      ]);
    });
  });

  describe('the team', () => {
    it('returns its settings', async () => {
      const { body } = await server.request('getTeam', await getTeamRequest());

      expect(body.settings).toEqual({ requiredPlayerCount: 8, reminderScope: 'all' });
    });

    it("returns the keeper's details", async () => {
      const { body } = await server.request('getTeamPlayers', await getTeamRequest());

      expect(body.items.filter(({ isKeeper }) => isKeeper)).toMatchObject([
        { name: 'Sem Demir', shirtNumber: 16 },
      ]);
    });

    it("returns the pot's round and voided entry", async () => {
      const { body } = await server.request('listPotEntries', await getTeamRequest());

      expect(body.items).toMatchObject([
        { memberName: 'Tijn Visser', amountCents: 200, roundId: expect.any(String) },
        { memberName: 'Sem Demir', voidedByName: 'Henk Jansen' },
      ]);
    });

    it('keeps the acceptance of the message rules', async () => {
      const { body } = await server.request('listMessages', await getTeamRequest(parent));

      expect(body.hasAcceptedRules).toBe(true);
    });

    it("returns the report of a deleted account's message", async () => {
      const { body } = await server.request('listReportedMessages', { as: manager });

      expect(body.items).toMatchObject([{ author: null, reports: [{ reason: 'Unkind' }] }]);
    });
  });

  describe('members', () => {
    it("returns a session's device name", async () => {
      const { body } = await server.request('listSessions', { as: parent });

      expect(body.items).toMatchObject([{ isCurrent: true }, { deviceName: 'iPad' }]);
    });

    it('serves the calendar feed at its issued address', async () => {
      const events = await readCalendarFeed(server.url + feedPath);

      expect(events.map(({ start }) => start)).toContain('2027-03-12T16:00:00.000Z');
    });

    it('returns the referee coordinator', async () => {
      const query = { search: 'Joost' };
      const { body } = await server.request('listAdminMembers', { as: manager, query });

      expect(body.items).toMatchObject([{ isRefereeCoordinator: true }]);
    });

    it("returns the hours of a contract's earlier week", async () => {
      const contracts = await server.request('listContracts', { as: parent });
      const params = { id: String(contracts.body.items[0]?.id) };

      const { body } = await server.request('getContract', { as: parent, params });

      expect(body.items.map(({ hoursPerWeek }) => hoursPerWeek)).toEqual([8, 6]);
    });

    it('returns the audit log', async () => {
      const query = { search: 'Pieter' };
      const { body } = await server.request('listAuditEntries', { as: manager, query });

      expect(body.items).toMatchObject([
        { action: 'roleEnded', actorName: 'Henk Jansen', teamName: 'JO12-1', role: 'trainer' },
        { action: 'roleAdded', createdAt: '2027-03-01T12:00:00.000Z' },
      ]);
    });
  });

  describe('a repeated import', () => {
    it('returns importAlreadySaved for a saved importId', async () => {
      const input = { as: manager, file: membersFile, fields: { importId: membersImportId } };

      const { body } = await server.request('importMembers', input);

      expect(body.code).toBe('importAlreadySaved');
    });

    it('has the remembered answer, and questions for the deleted member and link', async () => {
      const { body } = await server.request('importMembers', { ...dryRun, file: membersFile });

      expect(body.questions).toMatchObject([
        { type: 'role', answer: 'captain', answerSource: 'remembered' },
        { type: 'deletedMember', subject: 'Gijs Vos' },
        { type: 'removedParentLink', subject: 'Eva Kok' },
      ]);
    });

    it("retains a member's edited address", async () => {
      const { body } = await server.request('importMembers', { ...dryRun, file: membersFile });

      expect(body.retainedEdits).toMatchObject([{ title: 'Lars Bos', field: 'contactDetails' }]);
    });

    it('finds the renamed team and location', async () => {
      const { body } = await server.request('importMatches', { ...dryRun, file: matchesFile });

      expect(body).toMatchObject({ unchangedCount: 3, newLocationCount: 0, errorCount: 0 });
    });

    it("retains a match's edited time", async () => {
      const { body } = await server.request('importMatches', { ...dryRun, file: matchesFile });

      expect(body.retainedEdits).toMatchObject([{ field: 'time' }]);
    });

    it("retains a poule's edited table", async () => {
      const poules = await server.request('listPoules', { as: manager });
      const params = { id: String(poules.body.items[0]?.id) };

      const { body } = await server.request('importPoule', { ...dryRun, params, file: pouleFile });

      expect(body.retainedEdits).toMatchObject([{ field: 'standing' }]);
    });
  });

  describe('notifications', () => {
    it('returns the unread entries of the inbox', async () => {
      const { items } = await getInbox();

      expect(items.filter(({ isRead }) => !isRead)).toMatchObject([
        { kind: 'reminder' },
        { topic: 'result' },
      ]);
    });

    it("delivers a followed team's queued result in the device's language", async () => {
      const messages = await server.deliverNotifications();

      expect(messages.filter(({ title }) => title.includes('Kievit D1'))).toMatchObject([
        { token: 'follower-device', body: 'woensdag 10 maart' },
      ]);
    });

    it('delivers the queued mail and invitation', async () => {
      await server.deliverNotifications();

      const recipients = server.mailer.sentMail.map(({ to }) => to);
      expect(recipients).toEqual(['lars@example.org', 'lars.bos@example.org']);
    });

    it('does not repeat an automatic reminder on the next evening', async () => {
      const inbox = await getInbox();

      await sendAutomaticReminders({ db: server.db, now: new Date('2027-03-11T17:00:00Z') });

      expect(await getInbox()).toEqual(inbox);
    });
  });
});
