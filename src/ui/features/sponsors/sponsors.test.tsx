import { screen } from '@testing-library/react-native';

import { adminOverviewFixture } from '@dev/fakeServer/fixtures/admin';
import {
  buildNewsItems,
  buildSponsor,
  buildStoredImage,
  pickedFileFixture,
} from '@dev/fakeServer/fixtures/news';
import { openAdmin } from '@dev/testing/openScreens';
import { enterText, press, TestApp } from '@dev/testing/TestApp';
import type { Sponsor } from '@stickside/contract';

async function openSponsors(items: Sponsor[]) {
  const app = await openAdmin();
  app.server.respond('listSponsors', { items });
  await press(/^Sponsors/);
  return app;
}

async function fillNewSponsorForm(sponsor: Sponsor, banner = buildStoredImage()) {
  const app = await openSponsors([]);
  app.services.filePicker.pickedFile = pickedFileFixture;
  app.server.respond('uploadFile', banner);
  app.server.respond('createSponsor', sponsor);
  await press('Add a sponsor');
  await enterText('Name', sponsor.name);
  await enterText('Website', sponsor.linkUrl);
  await press('Choose an image');
  return app;
}

describe('sponsors', () => {
  it('creates a sponsor with its banner', async () => {
    const banner = buildStoredImage();
    const sponsor = buildSponsor('Bakkerij Smit');
    const app = await fillNewSponsorForm(sponsor, banner);

    await press('Save');

    expect(app.server.getRequests('createSponsor')).toMatchObject([
      { body: { name: sponsor.name, linkUrl: sponsor.linkUrl, imageFileId: banner.id } },
    ]);
  });

  it('lists a created sponsor', async () => {
    const sponsor = buildSponsor('Bakkerij Smit');
    const app = await fillNewSponsorForm(sponsor);
    app.server.respond('listSponsors', { items: [sponsor] });

    await press('Save');

    expect(await screen.findByText('Bakkerij Smit')).toBeVisible();
  });

  it('requires a banner and a web link', async () => {
    await openSponsors([]);
    await press('Add');
    await enterText('Name', 'Bakkerij Smit');
    await enterText('Website', 'bakery');

    await press('Save');

    expect(screen.getByText('Enter a web address like www.example.org.')).toBeVisible();
    expect(screen.getByText('This is required.')).toBeVisible();
  });

  it('keeps the banner when the name is edited', async () => {
    const sponsor = buildSponsor();
    const app = await openSponsors([sponsor]);
    app.server.respond('updateSponsor', sponsor);
    await press('Edit: Fietsen van Dijk');
    await enterText('Name', 'Van Dijk');

    await press('Save');

    expect(app.server.getRequests('updateSponsor')).toEqual([
      expect.objectContaining({ params: { id: sponsor.id }, body: { name: 'Van Dijk' } }),
    ]);
  });

  it('deletes a sponsor after a confirmation', async () => {
    const app = await openSponsors([buildSponsor()]);
    app.server.respond('deleteSponsor', undefined);
    app.server.respond('listSponsors', { items: [] });

    await press('Delete: Fietsen van Dijk');

    expect(app.services.dialogs.confirmations).toMatchObject([
      { title: 'Delete Fietsen van Dijk?' },
    ]);
    expect(await screen.findByText('No sponsors yet')).toBeVisible();
  });

  it("removes a deleted sponsor's banner from the cached news list", async () => {
    const app = new TestApp({ member: { isAdmin: true } });
    const newsPage = { items: buildNewsItems(5), sponsors: [buildSponsor()], canCreate: true };
    app.server.respond('listNews', newsPage);
    app.server.respond('getAdminOverview', adminOverviewFixture);
    app.server.respond('listSponsors', { items: newsPage.sponsors });
    app.server.respond('deleteSponsor', undefined);
    await app.launch();
    for (const label of ['News', 'More', 'Admin', /^Sponsors/]) await press(label);
    app.server.respond('listNews', { ...newsPage, sponsors: [] });

    await press('Delete: Fietsen van Dijk');
    await press('Back');
    await press(/^News/);

    expect(screen.getByRole('heading', { name: 'News' })).toBeVisible();
    expect(screen.queryByRole('link', { name: 'Sponsor: Fietsen van Dijk' })).toBeNull();
  });
});
