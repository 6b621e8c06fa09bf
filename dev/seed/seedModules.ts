import type { DemoClub } from './DemoClub';

export const seedModules: (demo: DemoClub) => Promise<void> = () => Promise.resolve();
