import type { DemoClub } from './DemoClub';

export const seedNews: (demo: DemoClub) => Promise<void> = () => Promise.resolve();
