import { describe, expect, it } from 'vitest';

import { createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createContract, createHourEntry } from '@dev/testing/factories/hours';
import { createTeamMember } from '@dev/testing/factories/members';
import { createMessage } from '@dev/testing/factories/messages';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpTeam() {
  const team = await createClubTeam(server);
  const member = await createTeamMember(team, 'player');
  const teammate = await createTeamMember(team, 'player');
  return { team, clubId: team.clubId, member, teammate };
}

describe('DELETE /me', () => {
  it("clears only the caller's absence reasons", async () => {
    const { team, member, teammate } = await setUpTeam();
    const training = await createTraining(team);
    await sendAnswer(server, training, member, { state: 'absent', reason: 'Dentist' });
    await sendAnswer(server, training, teammate, { state: 'absent', reason: 'Exams' });
    server.clock.setTime(training.endsAt);

    await server.request('deleteMe', { as: member });

    const answers = server.db.selectFrom('attendance').where('activityId', '=', training.id);
    expect(await answers.select(['memberId', 'reason']).orderBy('reason').execute()).toEqual([
      { memberId: teammate.id, reason: 'Exams' },
      { memberId: member.id, reason: null },
    ]);
  });

  it("clears only the notes of the caller's hour entries", async () => {
    const { clubId, member, teammate } = await setUpTeam();
    const ownEntry = await createHourEntry(await createContract(member), { note: 'Clinic' });
    const otherEntry = await createHourEntry(await createContract(teammate), { note: 'Camp' });

    await server.request('deleteMe', { as: member });

    const entries = server.db.selectFrom('hourEntries').where('clubId', '=', clubId);
    expect(await entries.select(['id', 'note']).orderBy('note').execute()).toEqual([
      { id: otherEntry.id, note: 'Camp' },
      { id: ownEntry.id, note: null },
    ]);
  });

  it("clears only the reasons of the caller's message reports", async () => {
    const { team, clubId, member, teammate } = await setUpTeam();
    const { id, body, createdAt } = await createMessage(
      team,
      await createTeamMember(team, 'coach'),
    );
    const report = { clubId, messageId: id, messageBody: body, createdAt, reason: 'Rude' };
    await server.db
      .insertInto('messageReports')
      .values([member, teammate].map(reporter => ({ ...report, reporterId: reporter.id })))
      .execute();

    await server.request('deleteMe', { as: member });

    const reports = server.db.selectFrom('messageReports').where('clubId', '=', clubId);
    expect(await reports.select(['reporterId', 'reason']).orderBy('reason').execute()).toEqual([
      { reporterId: teammate.id, reason: 'Rude' },
      { reporterId: member.id, reason: null },
    ]);
  });

  it("deletes only the caller's messages", async () => {
    const { team, member, teammate } = await setUpTeam();
    await createMessage(team, member);
    await createMessage(team, teammate);

    await server.request('deleteMe', { as: member });

    const messages = server.db.selectFrom('messages').where('teamId', '=', team.id);
    expect(await messages.select('authorId').execute()).toEqual([{ authorId: teammate.id }]);
  });

  it("deletes only the caller's read positions", async () => {
    const { team, clubId, member, teammate } = await setUpTeam();
    const read = { clubId, teamId: team.id, readUntil: server.clock.now() };
    await server.db
      .insertInto('conversationReads')
      .values([member, teammate].map(({ id }) => ({ ...read, memberId: id })))
      .execute();

    await server.request('deleteMe', { as: member });

    const reads = server.db.selectFrom('conversationReads').where('teamId', '=', team.id);
    expect(await reads.select('memberId').execute()).toEqual([{ memberId: teammate.id }]);
  });

  it.each(['blockerId', 'blockedId'])(
    'deletes only the blocks whose %s is the caller',
    async column => {
      const { team, clubId, member, teammate } = await setUpTeam();
      const coach = await createTeamMember(team, 'coach');
      const otherBlock = { clubId, blockerId: teammate.id, blockedId: coach.id };
      await server.db
        .insertInto('memberBlocks')
        .values([otherBlock, { ...otherBlock, [column]: member.id }])
        .execute();

      await server.request('deleteMe', { as: member });

      const blocks = server.db.selectFrom('memberBlocks').where('clubId', '=', clubId);
      expect(await blocks.selectAll().execute()).toEqual([otherBlock]);
    },
  );

  it("deletes only the caller's notification settings", async () => {
    const { member, teammate } = await setUpTeam();
    const memberIds = [member.id, teammate.id];
    await server.db
      .insertInto('notificationSettings')
      .values(memberIds.map(memberId => ({ memberId, kind: 'news', isEnabled: false })))
      .execute();

    await server.request('deleteMe', { as: member });

    const settings = server.db
      .selectFrom('notificationSettings')
      .where('memberId', 'in', memberIds);
    expect(await settings.select('memberId').execute()).toEqual([{ memberId: teammate.id }]);
  });
});
