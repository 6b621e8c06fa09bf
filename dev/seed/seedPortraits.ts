import { demoLogins } from '../demoLogins';
import type { DemoClub } from './DemoClub';
import { renderPortrait, type Portrait } from './drawings/portraits';
import { seedFile } from './seedFile';

const { parent, player, trainer, manager, coordinator, sharedAddress } = demoLogins;

const portraitsByName: Record<string, Portrait> = {
  [parent.name]: { hairStyle: 'long', hairColor: '#d9a441', skinColor: '#f5cdb0' },
  [player.name]: { hairStyle: 'short', hairColor: '#8a5a2b', skinColor: '#f0c2a2' },
  [trainer.name]: { hairStyle: 'curly', hairColor: '#241a17', skinColor: '#b57a52' },
  [manager.name]: { hairStyle: 'bun', hairColor: '#3b2418', skinColor: '#dea67c' },
  [coordinator.name]: {
    hairStyle: 'short',
    hairColor: '#9ca3af',
    skinColor: '#efbfa4',
    hasBeard: true,
  },
  [sharedAddress.name]: {
    hairStyle: 'short',
    hairColor: '#241a17',
    skinColor: '#d39b70',
    hasBeard: true,
  },
  'Fleur Visser': { hairStyle: 'bun', hairColor: '#e3b75a', skinColor: '#f5cdb0' },
  'Noor Bakker': { hairStyle: 'long', hairColor: '#b4491f', skinColor: '#f7d5bd' },
  'Anouk Bakker': { hairStyle: 'curly', hairColor: '#8f3d1c', skinColor: '#f5cdb0' },
  'Yara Öztürk': { hairStyle: 'long', hairColor: '#241a17', skinColor: '#dea67c' },
};

export async function seedPortraits(demo: DemoClub): Promise<void> {
  await Promise.all(
    Object.entries(portraitsByName).map(async ([name, portrait], index) => {
      const photoFileId = await seedFile(
        demo,
        'memberPhoto',
        'portrait.png',
        renderPortrait(portrait, index),
      );
      await demo.db
        .updateTable('members')
        .set({ photoFileId })
        .where('id', '=', demo.getId(name))
        .execute();
    }),
  );
}
