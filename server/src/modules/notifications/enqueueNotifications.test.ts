import { describe, expect, it } from 'vitest';

import { enqueueTestNotification } from '@dev/testing/enqueueTestNotification';
import { createClub, createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice, createGuestDevice } from '@dev/testing/factories/devices';
import {
  addTeamRole,
  createMember,
  createParent,
  createTeamMember,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { runInTransaction } from '../../db/database';

const server = setUpTestServer();

async function getNotifiedTokens() {
  return (await server.deliverNotifications()).map(message => message.token).sort();
}

describe('enqueueNotification', () => {
  it("notifies the club's members and guests, and no other club", async () => {
    const club = await createClub(server);
    const expectedTokens = [
      await createDevice(await createMember(club)),
      await createGuestDevice(club),
    ];
    await createGuestDevice(await createClub(server));

    await enqueueTestNotification(club);

    expect(await getNotifiedTokens()).toEqual(expectedTokens.sort());
  });

  it("notifies only a team's members and their parents", async () => {
    const team = await createClubTeam(server);
    const player = await createTeamMember(team, 'player');
    const expectedTokens = [
      await createDevice(player),
      await createDevice(await createParent(player)),
    ];
    await createDevice(await createMember(team.club));
    await createGuestDevice(team.club);

    await enqueueTestNotification(team.club, { audience: { teamIds: [team.id] } });

    expect(await getNotifiedTokens()).toEqual(expectedTokens.sort());
  });

  it('notifies a member who is in the audience several times once', async () => {
    const team = await createClubTeam(server);
    const otherTeam = await createTeam(team.club, { name: 'MO14-2' });
    const parent = await createParent(await createTeamMember(team, 'player'));
    await addTeamRole(team, parent, 'coach');
    await addTeamRole(otherTeam, parent, 'manager');
    const token = await createDevice(parent);

    await enqueueTestNotification(team.club, {
      audience: { teamIds: [team.id, otherTeam.id], memberIds: [parent.id] },
    });

    expect(await getNotifiedTokens()).toEqual([token]);
  });

  it.each([true, false])(
    'notifies a parent according to includesParents=%s',
    async includesParents => {
      const child = await createMember(await createClub(server));
      const token = await createDevice(await createParent(child));

      await enqueueTestNotification(child.club, {
        audience: { memberIds: [child.id], includesParents },
      });

      expect(await getNotifiedTokens()).toEqual(includesParents ? [token] : []);
    },
  );

  it('skips the caller, excluded members and deactivated members', async () => {
    const club = await createClub(server);
    const actor = await createMember(club);
    const excludedMember = await createMember(club);
    const members = [actor, excludedMember, await createMember(club, { status: 'deactivated' })];
    for (const member of members) await createDevice(member);

    await enqueueTestNotification(club, {
      actorId: actor.id,
      audience: {
        memberIds: members.map(member => member.id),
        excludedMemberIds: [excludedMember.id],
      },
    });

    expect(await getNotifiedTokens()).toEqual([]);
  });

  it("ignores another club's member id", async () => {
    const otherClubMember = await createMember(await createClub(server));
    await createDevice(otherClubMember);

    await enqueueTestNotification(await createClub(server), {
      audience: { memberIds: [otherClubMember.id] },
    });

    expect(await getNotifiedTokens()).toEqual([]);
  });

  it("uses each device's language, or else the member's, or else Dutch", async () => {
    const club = await createClub(server);
    const member = await createMember(club, { language: 'en' });
    const expectedTitlesByToken = {
      [await createDevice(member, { language: 'nl' })]: 'Veld gesloten',
      [await createDevice(member, { language: 'en' })]: 'Pitch closed',
      [await createDevice(member, { language: null })]: 'Pitch closed',
      [await createGuestDevice(club, { language: 'en' })]: 'Pitch closed',
      [await createGuestDevice(club, { language: null })]: 'Veld gesloten',
    };

    await enqueueTestNotification(club);

    const messages = await server.deliverNotifications();
    expect(Object.fromEntries(messages.map(({ token, title }) => [token, title]))).toEqual(
      expectedTitlesByToken,
    );
  });

  it('accepts text that was cut inside an emoji', async () => {
    const club = await createClub(server);
    await createGuestDevice(club);
    const text = { title: 'Won', body: '3-1 🏑'.slice(0, -1) };

    await enqueueTestNotification(club, { texts: { en: text, nl: text } });

    expect(await server.deliverNotifications()).toMatchObject([{ body: '3-1 \uFFFD' }]);
  });

  it('sends nothing when the change is rolled back', async () => {
    const club = await createClub(server);
    await createGuestDevice(club);

    const change = runInTransaction(club, async clubInTransaction => {
      await enqueueTestNotification(clubInTransaction);
      throw new Error('The change failed');
    });

    await expect(change).rejects.toThrow('The change failed');
    expect(await getNotifiedTokens()).toEqual([]);
  });
});

describe('enqueueNotifications', () => {
  it('delivers notifications in order across several batches', async () => {
    const member = await createMember(await createClub(server));
    await createDevice(member);
    const titles = Array.from({ length: 250 }, (_, index) => `Match ${index}`);

    await runInTransaction(member.club, async club => {
      for (const title of titles) {
        await enqueueTestNotification(club, {
          audience: { memberIds: [member.id] },
          texts: { en: { title, body: '' }, nl: { title, body: '' } },
        });
      }
    });

    expect((await server.deliverNotifications()).map(message => message.title)).toEqual(titles);
  });
});
