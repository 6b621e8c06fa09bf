import { buildPdf } from './buildPdf';
import { addMinutes, getDemoInstant, type DemoClub } from './DemoClub';
import { demoDocuments } from './demoDocuments';
import { demoNews, type DemoNewsItem } from './demoNews';
import { renderScene } from './drawings/scenes';
import { drawCrest, renderSvg } from './drawings/shapes';
import { renderSponsorBanner, sponsorBanners, type SponsorBanner } from './drawings/sponsorBanners';
import { seedFile } from './seedFile';

async function seedLogo(demo: DemoClub): Promise<void> {
  const crest = renderSvg(384, 384, drawCrest(0, 0, 384))
    .png()
    .toBuffer();
  const logoFileId = await seedFile(demo, 'logo', 'crest.png', crest);
  await demo.db.updateTable('clubs').set({ logoFileId }).where('id', '=', demo.clubId).execute();
}

async function seedSponsor(demo: DemoClub, banner: SponsorBanner, index: number): Promise<void> {
  const { db, clubId } = demo;
  const imageFileId = await seedFile(demo, 'sponsor', 'banner.png', renderSponsorBanner(banner));
  const linkUrl = `https://example.org/sponsors/${index + 1}`;
  await db
    .insertInto('sponsors')
    .values({ clubId, name: banner.name, imageFileId, linkUrl })
    .execute();
}

async function seedAttachments(
  demo: DemoClub,
  newsItemId: string,
  { documentNames = [], attachedImages = [] }: DemoNewsItem,
): Promise<void> {
  const files = [
    ...documentNames.map(name => ({ name, content: buildPdf(demoDocuments[name]) })),
    ...attachedImages.map(({ name, scene }) => ({ name, content: renderScene(scene) })),
  ];
  for (const [sortIndex, { name, content }] of files.entries()) {
    const fileId = await seedFile(demo, 'newsAttachment', name, content);
    await demo.db
      .insertInto('newsAttachments')
      .values({ clubId: demo.clubId, newsItemId, fileId, sortIndex })
      .execute();
  }
}

async function seedNewsItem(demo: DemoClub, item: DemoNewsItem): Promise<void> {
  const { ageDays, title, paragraphs, image } = item;
  const id = demo.getId(title);
  await demo.db
    .insertInto('newsItems')
    .values({
      id,
      clubId: demo.clubId,
      title,
      body: paragraphs.join('\n\n'),
      imageFileId: image && (await seedFile(demo, 'newsImage', `${image}.png`, renderScene(image))),
      publishedAt:
        ageDays === 0 ? addMinutes(demo.now, -20) : getDemoInstant(demo, -ageDays, '18:15'),
      pushSent: true,
    })
    .execute();
  await seedAttachments(demo, id, item);
}

/** Adds the club's logo, sponsors and news. The images render concurrently. */
export async function seedNews(demo: DemoClub): Promise<void> {
  await Promise.all([
    seedLogo(demo),
    ...sponsorBanners.map((banner, index) => seedSponsor(demo, banner, index)),
    ...demoNews.map(item => seedNewsItem(demo, item)),
  ]);
}
