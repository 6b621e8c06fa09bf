import type { DemoClub } from './DemoClub';
import { seedContracts } from './seedContracts';
import { seedMessages } from './seedMessages';

export async function seedModules(demo: DemoClub): Promise<void> {
  await demo.db
    .updateTable('clubs')
    .set({
      hasChatModule: true,
      hasHoursModule: true,
      hasFoodModule: true,
      foodOrderingUrl: 'https://example.org/order',
      // Made up: the club is fictional and has no video.
      foodVideoId: 'DuinrandBar',
    })
    .where('id', '=', demo.clubId)
    .execute();
  await seedContracts(demo);
  await seedMessages(demo);
}
