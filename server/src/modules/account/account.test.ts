import { describe, expect, it } from 'vitest';

import { createMatch } from '@dev/testing/factories/activities';
import { createClub, createClubTeam } from '@dev/testing/factories/clubs';
import { createFile } from '@dev/testing/factories/files';
import {
  addSession,
  createEmailAddress,
  createMember,
  createParent,
  createTeamMember,
  linkParent,
  reloadMember,
  type TestMember,
} from '@dev/testing/factories/members';
import { createMessage } from '@dev/testing/factories/messages';
import { createPotEntry } from '@dev/testing/factories/pot';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const phone = '+31 6 12345678';

describe('PATCH /me', () => {
  it('saves the fields and returns the member', async () => {
    const as = await createMember(await createClub(server));
    const body = { phone, contactHidden: true, language: 'nl' } as const;

    const response = await server.request('updateMe', { as, body });

    expect(response.body).toMatchObject({ id: as.id, email: as.email, ...body });
  });

  it.each([
    [{ phone: '' }, true],
    [{ phone, contactHidden: true }, false],
    [{}, false],
  ])('sets, for %j, isContactSelfEdited to %s', async (body, expectedFlag) => {
    const as = await createMember(await createClub(server), { phone });

    const response = await server.request('updateMe', { as, body });

    expect(response.status).toBe(200);
    expect((await reloadMember(as))?.isContactSelfEdited).toBe(expectedFlag);
  });

  it('changes neither the admin flag nor the e-mail address', async () => {
    const as = await createMember(await createClub(server));
    const body = { phone, isAdmin: true, email: createEmailAddress() };

    const response = await server.request('updateMe', { as, body });

    expect(response.body).toMatchObject({ isAdmin: false, email: as.email });
  });

  it.each([
    ['memberPhoto', 200],
    ['contract', 404],
  ] as const)('for a photoFileId with purpose %s returns %i', async (purpose, expectedStatus) => {
    const as = await createMember(await createClub(server));
    const file = await createFile(as.club, purpose);

    const response = await server.request('updateMe', { as, body: { photoFileId: file.id } });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('e-mail change', () => {
  async function requestEmailChange() {
    const as = await createMember(await createClub(server));
    const email = createEmailAddress();
    await server.request('requestEmailChange', { as, body: { email } });
    return { as, body: { email, code: server.mailer.getLatestCode(email) } };
  }

  it('changes the address with the code that was sent to it', async () => {
    const { as, body } = await requestEmailChange();

    const response = await server.request('confirmEmailChange', { as, body });

    expect(response.body.email).toBe(body.email);
  });

  it('sets isContactSelfEdited', async () => {
    const { as, body } = await requestEmailChange();

    await server.request('confirmEmailChange', { as, body });

    expect((await reloadMember(as))?.isContactSelfEdited).toBe(true);
  });

  it("ends the member's other sessions", async () => {
    const { as, body } = await requestEmailChange();
    await addSession(as);

    await server.request('confirmEmailChange', { as, body });

    const sessions = await server.request('listSessions', { as });
    expect(sessions.body.items).toMatchObject([{ isCurrent: true }]);
  });

  it('mails the previous address once, also when the request is repeated', async () => {
    const { as, body } = await requestEmailChange();

    await server.request('confirmEmailChange', { as, body });
    await server.request('confirmEmailChange', { as, body });
    await server.deliverNotifications();

    expect(server.mailer.sentMail.filter(({ to }) => to === as.email)).toHaveLength(1);
  });

  it('returns the member to both a request and its retry', async () => {
    const { as, body } = await requestEmailChange();

    const responses = await Promise.all(
      [1, 2].map(() => server.request('confirmEmailChange', { as, body })),
    );

    expect(responses.map(response => response.body.email)).toEqual([body.email, body.email]);
  });

  it('keeps the address after a wrong code', async () => {
    const { as, body } = await requestEmailChange();
    const code = body.code === '000000' ? '000001' : '000000';

    const response = await server.request('confirmEmailChange', { as, body: { ...body, code } });

    expect(response.body.code).toBe('codeIncorrect');
    expect((await reloadMember(as))?.email).toBe(as.email);
  });

  it('accepts the code for no other member, address or purpose', async () => {
    const { as, body } = await requestEmailChange();

    const responses = await Promise.all([
      server.request('confirmEmailChange', { as: await createMember(as.club), body }),
      server.request('confirmEmailChange', { as, body: { ...body, email: createEmailAddress() } }),
      server.request('verifyCode', { body }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([422, 422, 422]);
  });

  it('sends at most 10 codes an hour for one member', async () => {
    const { as } = await requestEmailChange();

    for (let index = 0; index < 11; index += 1) {
      await server.request('requestEmailChange', { as, body: { email: createEmailAddress() } });
    }

    expect(server.mailer.sentMail).toHaveLength(10);
  });
});

describe('a change of a shared address', () => {
  async function createFamily(childOverrides = {}) {
    const child = await createMember(await createClub(server), {
      phone,
      contactHidden: true,
      ...childOverrides,
    });
    return { child, parent: await createParent(child, { email: child.email }) };
  }

  async function changeEmail(as: TestMember, moveChildren?: boolean) {
    const email = createEmailAddress();
    await server.request('requestEmailChange', { as, body: { email } });
    const code = server.mailer.getLatestCode(email);
    await server.request('confirmEmailChange', { as, body: { email, code, moveChildren } });
    return email;
  }

  it('is offered only for the children who have that address', async () => {
    const { parent } = await createFamily({ name: 'Fleur' });
    await linkParent(parent, await createMember(parent.club, { name: 'Tijn' }));

    const { body } = await server.request('getMe', { as: parent });

    expect(body.children.map(child => child.canMoveEmail)).toEqual([true, undefined]);
  });

  it('moves a child with moveChildren, and keeps the hidden phone number', async () => {
    const { child, parent } = await createFamily();

    const email = await changeEmail(parent, true);

    expect(await reloadMember(child)).toMatchObject({ email, phone, isContactSelfEdited: true });
  });

  it("ends a moved child's sessions", async () => {
    const { child, parent } = await createFamily();

    await changeEmail(parent, true);

    expect((await server.request('getMe', { as: child })).status).toBe(401);
  });

  it("keeps the child's address and session without moveChildren", async () => {
    const { child, parent } = await createFamily();

    await changeEmail(parent);

    expect((await server.request('getMe', { as: child })).body.email).toBe(child.email);
  });

  it('does not move a child with an own address, an admin child or an unlinked member', async () => {
    const { child: adminChild, parent } = await createFamily({ isAdmin: true });
    const teenager = await createMember(parent.club);
    await linkParent(parent, teenager);
    const members = [
      adminChild,
      teenager,
      await createMember(parent.club, { email: parent.email }),
    ];

    await changeEmail(parent, true);

    const rows = await Promise.all(members.map(reloadMember));
    expect(rows.map(row => row?.email)).toEqual(members.map(({ email }) => email));
  });
});

describe('DELETE /me', () => {
  it.each([
    ['en', 'Former member'],
    ['nl', 'Oud-lid'],
  ] as const)('anonymizes the row of a member with language %s', async (language, name) => {
    const as = await createMember(await createClub(server), {
      language,
      phone,
      memberNumber: 'A1',
    });

    await server.request('deleteMe', { as });

    expect(await reloadMember(as)).toMatchObject({
      name,
      status: 'deleted',
      email: null,
      phone: null,
      memberNumber: null,
    });
  });

  it('ends the session', async () => {
    const as = await createMember(await createClub(server));

    await server.request('deleteMe', { as });

    expect((await server.request('getMe', { as })).status).toBe(401);
  });

  it('deletes the photo immediately', async () => {
    const club = await createClub(server);
    const as = await createMember(club, {
      photoFileId: (await createFile(club, 'memberPhoto')).id,
    });
    const photoUrl = server.url + String((await server.request('getMe', { as })).body.photoUrl);
    const statusBefore = (await fetch(photoUrl)).status;

    await server.request('deleteMe', { as });

    expect([statusBefore, (await fetch(photoUrl)).status]).toEqual([200, 404]);
  });

  it('deletes parent links and roles', async () => {
    const as = await createTeamMember(await createClubTeam(server), 'player');
    const parent = await createParent(as);

    await server.request('deleteMe', { as });

    const { body } = await server.request('getMe', { as: parent });
    expect(body).toMatchObject({ children: [], familyRoles: [] });
  });

  it('deletes absence reasons', async () => {
    const team = await createClubTeam(server);
    const as = await createTeamMember(team, 'player');
    const match = await createMatch(team);
    await sendAnswer(server, match, as, { state: 'absent', reason: 'Dentist' });
    server.clock.setTime(match.endsAt);

    await server.request('deleteMe', { as });

    const answers = server.db.selectFrom('attendance').where('memberId', '=', as.id);
    expect(await answers.select('reason').execute()).toEqual([{ reason: null }]);
  });

  it('deletes messages', async () => {
    const team = await createClubTeam(server);
    const as = await createTeamMember(team, 'player');
    await createMessage(team, as);

    await server.request('deleteMe', { as });

    const messages = server.db.selectFrom('messages').select('id').where('teamId', '=', team.id);
    expect(await messages.execute()).toEqual([]);
  });

  it("keeps the pot's balance", async () => {
    const team = await createClubTeam(server);
    const as = await createTeamMember(team, 'player');
    await createPotEntry(team, as, { kind: 'deposit', amountCents: 1000 });

    await server.request('deleteMe', { as });

    const { body } = await server.request('getPot', {
      as: await createTeamMember(team, 'manager'),
      params: { id: team.id },
    });
    expect(body.balanceCents).toBe(1000);
    expect(body.members).toContainEqual(
      expect.objectContaining({ memberId: as.id, balanceCents: 1000 }),
    );
  });
});

it('serves the public account deletion page in Dutch and English', async () => {
  const response = await server.request('getAccountDeletionPage', {});

  expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(response.bytes.toString()).toMatch(/Je account verwijderen.*Delete your account/s);
});
