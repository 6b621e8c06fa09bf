import type { DemoClub } from './DemoClub';

export const seedPots: (demo: DemoClub) => Promise<void> = () => Promise.resolve();
