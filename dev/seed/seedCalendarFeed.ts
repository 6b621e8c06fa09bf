import { demoLogins } from '../demoLogins';
import type { DemoClub } from './DemoClub';

export async function seedCalendarFeed(demo: DemoClub): Promise<void> {
  const memberId = demo.getId(demoLogins.parent.name);
  await demo.db.insertInto('calendarFeeds').values({ memberId }).execute();
}
