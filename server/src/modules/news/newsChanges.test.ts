import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createGuestDevice } from '@dev/testing/factories/devices';
import { createFile } from '@dev/testing/factories/files';
import { createAdmin, createMember, type TestMember } from '@dev/testing/factories/members';
import { createNewsItem } from '@dev/testing/factories/news';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const draft = { title: 'New turf', body: 'Pitch 1 is closed.' };
let admin: TestMember;
let deviceToken: string;

beforeEach(async () => {
  admin = await createAdmin(await createClub(server));
  deviceToken = await createGuestDevice(admin.club);
});

function publishItem(overrides = {}, as = admin) {
  return server.request('createNewsItem', { as, body: { ...draft, ...overrides } });
}

function editItem(id: string, body: object, as = admin) {
  return server.request('updateNewsItem', { as, params: { id }, body });
}

async function listItems() {
  return (await server.request('listNews', { as: admin })).body.items;
}

async function deliverPushes() {
  return (await server.deliverNotifications()).filter(message => message.token === deviceToken);
}

describe('POST /news', () => {
  it('publishes without a push by default', async () => {
    const { body } = await publishItem();

    const publishedAt = server.clock.now().toISOString();
    expect(body).toMatchObject({ ...draft, clubId: admin.clubId, publishedAt, pushSent: false });
    expect(await deliverPushes()).toEqual([]);
  });

  it('pushes a notification that opens the item', async () => {
    const { body } = await publishItem({ sendPush: true });

    expect(body.pushSent).toBe(true);
    expect(await deliverPushes()).toMatchObject([
      { ...draft, data: { type: 'news', id: body.id } },
    ]);
  });

  it('creates one item and one push for two concurrent requests with one id', async () => {
    const overrides = { id: randomUUID(), sendPush: true };

    const [first, second] = await Promise.all([publishItem(overrides), publishItem(overrides)]);

    expect(second.body).toEqual(first.body);
    expect(await listItems()).toHaveLength(1);
    expect(await deliverPushes()).toHaveLength(1);
  });

  it("returns 409 for the id of another author's item", async () => {
    const { body } = await publishItem({}, await createAdmin(admin.club));

    const response = await publishItem({ id: body.id });

    expect(response.status).toBe(409);
  });

  it('keeps attachments in the given order', async () => {
    const first = await createFile(admin.club, 'newsAttachment');
    const second = await createFile(admin.club, 'newsAttachment');

    const { body } = await publishItem({ attachmentFileIds: [second.id, first.id, second.id] });

    expect(body.attachments.map(file => file.viewerUrl)).toEqual([
      `/files/${second.id}/viewer`,
      `/files/${first.id}/viewer`,
    ]);
  });

  it('saves nothing when an attachment is a private file', async () => {
    const contract = await createFile(admin.club, 'contract');

    const response = await publishItem({ attachmentFileIds: [contract.id] });

    expect(response.status).toBe(404);
    expect(await listItems()).toEqual([]);
  });

  it("returns 404 for another club's image", async () => {
    const image = await createFile(await createClub(server), 'newsImage');

    const response = await publishItem({ imageFileId: image.id });

    expect(response.status).toBe(404);
  });

  it.each([
    ['title', 'required', ' '],
    ['title', 'tooLong:120', 'a'.repeat(121)],
    ['body', 'tooLong:20000', 'a'.repeat(20_001)],
    ['attachmentFileIds', 'tooMany:10', Array.from({ length: 11 }, () => randomUUID())],
  ])('rejects field %s with code %s', async (fieldName, expectedCode, value) => {
    const { body } = await publishItem({ [fieldName]: value });

    expect(body.fieldErrors).toEqual({ [fieldName]: expectedCode });
  });
});

describe('PATCH /news/:id', () => {
  async function publishItemWithFiles() {
    const image = await createFile(admin.club, 'newsImage');
    const attachment = await createFile(admin.club, 'newsAttachment');
    return (await publishItem({ imageFileId: image.id, attachmentFileIds: [attachment.id] })).body;
  }

  it('keeps the fields that the body omits', async () => {
    const item = await publishItemWithFiles();
    server.clock.advanceMinutes(5);

    const { body } = await editItem(item.id, { title: 'Edited' });

    expect(body).toEqual({ ...item, title: 'Edited' });
  });

  it('clears the text, the image and the attachments', async () => {
    const item = await publishItemWithFiles();

    const { body } = await editItem(item.id, {
      body: '',
      imageFileId: null,
      attachmentFileIds: [],
    });

    expect(body).toMatchObject({ body: '', imageUrl: null, attachments: [] });
  });

  it.each([true, false])(
    'pushes exactly once after publishing with sendPush %s',
    async sendPush => {
      const { body } = await publishItem({ sendPush });

      await Promise.all([
        editItem(body.id, { sendPush: true }),
        editItem(body.id, { sendPush: true }),
      ]);

      expect(await deliverPushes()).toHaveLength(1);
    },
  );
});

describe('DELETE /news/:id', () => {
  it('removes the item from the list', async () => {
    const { id } = await createNewsItem(admin.club);

    await server.request('deleteNewsItem', { as: admin, params: { id } });

    expect(await listItems()).toEqual([]);
  });
});

describe('news permissions', () => {
  it.each([
    ['a member', 403, () => createMember(admin.club)],
    ["another club's admin", 404, async () => createAdmin(await createClub(server))],
  ])(
    'rejects an edit and a deletion by %s with status %i',
    async (_description, status, createCaller) => {
      const { id } = await createNewsItem(admin.club);
      const caller = await createCaller();

      const responses = [
        await editItem(id, draft, caller),
        await server.request('deleteNewsItem', { as: caller, params: { id } }),
      ];

      expect(responses).toMatchObject([{ status }, { status }]);
    },
  );
});

describe('changing single attachments', () => {
  async function createAttachmentIds(fileCount: number) {
    const files = await Promise.all(
      Array.from({ length: fileCount }, () => createFile(admin.club, 'newsAttachment')),
    );
    return files.map(file => file.id);
  }

  it('keeps a concurrent addition and removal', async () => {
    const [keptId, removedId, addedId] = await createAttachmentIds(3);
    const { id } = (await publishItem({ attachmentFileIds: [keptId, removedId] })).body;

    await Promise.all([
      editItem(id, { addedAttachmentFileIds: [addedId] }),
      editItem(id, { removedAttachmentFileIds: [removedId] }),
    ]);

    const { body } = await server.request('getNewsItem', { as: admin, params: { id } });
    expect(body.attachments.map(file => file.id)).toEqual([keptId, addedId]);
  });

  it('rejects an eleventh attachment', async () => {
    const [addedId, ...attachmentFileIds] = await createAttachmentIds(11);
    const { id } = (await publishItem({ attachmentFileIds })).body;

    const { body } = await editItem(id, { addedAttachmentFileIds: [addedId] });

    expect(body.fieldErrors).toEqual({ addedAttachmentFileIds: 'tooMany:10' });
  });
});
