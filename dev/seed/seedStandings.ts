import type { DemoClub } from './DemoClub';

export const seedStandings: (demo: DemoClub) => Promise<void> = () => Promise.resolve();
