import { act, screen } from '@testing-library/react-native';

import {
  buildNewsItem,
  buildStoredImage,
  buildStoredPdf,
  pickedFileFixture,
} from '@dev/fakeServer/fixtures/news';
import { advanceTimers, enterText, press, setSwitch, TestApp } from '@dev/testing/TestApp';
import { maxFileBytes, type NewsItem } from '@stickside/contract';

async function openNewsAsAdmin(overrides?: Partial<NewsItem>) {
  let item = buildNewsItem({ canEdit: true, ...overrides });
  const app = new TestApp({ member: { isAdmin: true } });
  const saveItem = ({ body }: { body: { title?: string } }) => (item = { ...item, ...body });
  app.server.respond('listNews', () => ({ items: [item], sponsors: [], canCreate: true }));
  app.server.respond('getNewsItem', () => item);
  app.server.respond('createNewsItem', saveItem);
  app.server.respond('updateNewsItem', saveItem);
  app.services.filePicker.pickedFile = pickedFileFixture;
  await app.launch();
  await press('News');
  return app;
}

async function startDraft() {
  const app = await openNewsAsAdmin();
  await press('Write');
  await enterText('Title', 'Bar is open');
  return app;
}

async function pressMenuAction(name: string) {
  await press(/New turf/);
  await press('More actions');
  await press(name);
}

describe('publishing', () => {
  it('sends the text, the image and the attachments', async () => {
    const app = await startDraft();
    const image = buildStoredImage();
    const pdf = buildStoredPdf();
    app.server.respond('uploadFile', ({ query }) => (query.purpose === 'newsImage' ? image : pdf));
    await enterText('Text', 'From noon.');
    await press('Choose an image');
    await press('Add a document');

    await press('Publish');

    expect(app.server.getRequests('createNewsItem')).toMatchObject([
      {
        body: {
          title: 'Bar is open',
          body: 'From noon.',
          imageFileId: image.id,
          attachmentFileIds: [pdf.id],
          sendPush: true,
        },
      },
    ]);
  });

  it('opens the published item', async () => {
    await startDraft();

    await press('Publish');

    expect(await screen.findByRole('heading', { name: 'Bar is open' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'More actions' })).toBeVisible();
  });

  it('sends no request when the push confirmation is declined', async () => {
    const app = await startDraft();
    app.services.dialogs.isConfirmed = false;

    await press('Publish');

    expect(app.services.dialogs.confirmations).toMatchObject([{ title: 'Notify the whole club?' }]);
    expect(app.server.getRequests('createNewsItem')).toEqual([]);
  });

  it('publishes without a confirmation when `sendPush` is false', async () => {
    const app = await startDraft();
    await setSwitch('Send push notification', false);

    await press('Publish');

    expect(app.services.dialogs.confirmations).toEqual([]);
    expect(app.server.getRequests('createNewsItem')).toMatchObject([{ body: { sendPush: false } }]);
  });

  it('rejects a title of 121 characters', async () => {
    await startDraft();
    await enterText('Title', 'a'.repeat(121));

    await press('Publish');

    expect(screen.getByText('Use at most 120 characters.')).toBeVisible();
  });

  it('retries a create with the same id', async () => {
    const app = await startDraft();
    app.server.fail('createNewsItem', 'internal');

    await press('Publish');
    await press('Publish');

    const ids = app.server.getRequests('createNewsItem').map(request => request.body.id);
    expect(ids).toEqual([expect.any(String), ids[0]]);
  });

  it('saves an edit made after a request whose response was lost', async () => {
    const app = await startDraft();
    app.server.fail('createNewsItem', 'internal');
    await press('Publish');
    app.server.respond('createNewsItem', buildNewsItem({ title: 'Bar is open' }));
    await enterText('Title', 'Bar opens at noon');

    await press('Publish');

    expect(await screen.findByText('Bar opens at noon')).toBeVisible();
  });

  it('keeps the draft while offline', async () => {
    const app = await startDraft();
    act(() => app.services.network.setConnected(false));

    await press('Publish');

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bar is open');
  });
});

describe('uploading', () => {
  it('shows the progress', async () => {
    const app = await startDraft();
    app.server.hang('uploadFile');

    await press('Add a photo');

    expect(
      screen.getByRole('progressbar', { name: 'Uploading Picked file' }),
    ).toHaveAccessibilityValue({ now: 50 });
  });

  it('cancels a running upload without an error', async () => {
    const app = await startDraft();
    app.server.hang('uploadFile');
    await press('Add a photo');

    await press('Cancel upload');

    expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.queryByText(/offline/i)).toBeNull();
  });

  it('disables Publish while the upload is pending', async () => {
    const app = await startDraft();
    app.server.hang('uploadFile');

    await press('Add a photo');

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('keeps the draft when the upload fails', async () => {
    const app = await startDraft();
    app.server.fail('uploadFile', 'fileTypeUnsupported');

    await press('Add a document');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a JPEG, PNG, WebP or PDF file.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bar is open');
  });

  it('rejects a file above `maxFileBytes` without uploading it', async () => {
    const app = await startDraft();
    app.services.filePicker.pickedFile = { ...pickedFileFixture, sizeBytes: maxFileBytes + 1 };

    await press('Add a document');

    expect(screen.getByRole('alert')).toHaveTextContent(/The limit is 20 MB/);
    expect(app.server.getRequests('uploadFile')).toEqual([]);
  });

  it('sends nothing when the picker is cancelled', async () => {
    const app = await startDraft();
    app.services.filePicker.pickedFile = null;

    await press('Choose an image');

    expect(app.server.getRequests('uploadFile')).toEqual([]);
  });

  it('enables Publish while the upload of a closed form is pending', async () => {
    const app = await startDraft();
    app.server.hang('uploadFile');
    await press('Add a document');

    await press('Back');
    await press('Write');

    expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
  });

  it('does not restore an attachment that was removed during the upload', async () => {
    const app = await openNewsAsAdmin({ attachments: [buildStoredPdf('Old.pdf')] });
    app.server.respond(
      'uploadFile',
      () => new Promise(resolve => setTimeout(() => resolve(buildStoredPdf('New.pdf')), 5_000)),
    );
    await pressMenuAction('Edit');
    await press('Add a document');

    await press('Remove Old.pdf');
    await advanceTimers(5_000);

    expect(await screen.findByText('New.pdf')).toBeVisible();
    expect(screen.queryByText('Old.pdf')).toBeNull();
  });

  it('hides the Add rows at 10 attachments', async () => {
    await openNewsAsAdmin({ attachments: Array.from({ length: 10 }, () => buildStoredPdf()) });

    await pressMenuAction('Edit');

    expect(screen.getAllByRole('button', { name: 'Remove Schedule.pdf' })).toHaveLength(10);
    expect(screen.queryByRole('button', { name: /^Add a/ })).toBeNull();
  });
});

describe('editing', () => {
  it('shows the saved item', async () => {
    await openNewsAsAdmin({ pushSent: true });
    await pressMenuAction('Edit');
    await enterText('Title', 'New turf in May');

    await press('Save');

    expect(screen.getByRole('heading', { name: 'New turf in May' })).toBeVisible();
  });

  it('has no push switch when `pushSent` is true', async () => {
    await openNewsAsAdmin({ pushSent: true });

    await pressMenuAction('Edit');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('omits `sendPush` when `pushSent` is true', async () => {
    const app = await openNewsAsAdmin({ pushSent: true });
    await pressMenuAction('Edit');
    await enterText('Title', 'New turf in May');

    await press('Save');

    expect(app.server.getRequests('updateNewsItem')[0]?.body).toEqual({ title: 'New turf in May' });
  });

  it('sends only the edited title after a refetch with another text', async () => {
    const { id } = buildNewsItem();
    const app = await openNewsAsAdmin({ id });
    await pressMenuAction('Edit');
    app.server.respond('getNewsItem', buildNewsItem({ id, canEdit: true, body: 'A newer text.' }));
    const fetchCount = app.server.getRequests('getNewsItem').length;
    act(() => app.services.network.setConnected(false));
    await advanceTimers(31_000);
    act(() => app.services.network.setConnected(true));
    await enterText('Title', 'New turf in May');
    expect(app.server.getRequests('getNewsItem')).toHaveLength(fetchCount + 1);

    await press('Save');

    expect(app.server.getRequests('updateNewsItem')[0]?.body).toEqual({ title: 'New turf in May' });
  });

  it('removes the image and an attachment', async () => {
    const image = buildStoredImage();
    const removedFile = buildStoredPdf();
    const app = await openNewsAsAdmin({
      imageFileId: image.id,
      imageUrl: image.url,
      attachments: [removedFile, buildStoredPdf('Kept.pdf')],
    });
    await pressMenuAction('Edit');
    await press('Remove Image');
    await press('Remove Schedule.pdf');

    await press('Save');

    expect(app.server.getRequests('updateNewsItem')).toMatchObject([
      { body: { imageFileId: null, removedAttachmentFileIds: [removedFile.id] } },
    ]);
  });

  it('asks for confirmation before deleting an item', async () => {
    const app = await openNewsAsAdmin();

    await pressMenuAction('Delete');

    expect(app.services.dialogs.confirmations).toMatchObject([{ isDestructive: true }]);
  });

  it('returns to the refetched list after deleting an item', async () => {
    const app = await openNewsAsAdmin();
    app.server.respond('deleteNewsItem', undefined);
    app.server.respond('listNews', { items: [], sponsors: [], canCreate: true });

    await pressMenuAction('Delete');

    expect(await screen.findByText('No news yet')).toBeVisible();
  });
});
