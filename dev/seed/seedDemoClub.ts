import { randomUUID } from 'node:crypto';

import type { Database } from '@server/db/database';

import { demoOrderingUrl } from '../demoOrderingPage';
import { createRandom } from './createRandom';
import type { DemoClub } from './DemoClub';
import { demoTeams } from './demoTeams';
import { seedAbsences } from './seedAbsences';
import { seedAttendance } from './seedAttendance';
import { seedAuditLog } from './seedAuditLog';
import { seedCalendarFeed } from './seedCalendarFeed';
import { seedContracts } from './seedContracts';
import { seedDuties } from './seedDuties';
import { seedEvents } from './seedEvents';
import { seedInvitations } from './seedInvitations';
import { homeLocationAddress, seedLocations } from './seedLocations';
import { seedMatches } from './seedMatches';
import { seedMembers } from './seedMembers';
import { seedMessages } from './seedMessages';
import { seedNews } from './seedNews';
import { seedNotifications } from './seedNotifications';
import { seedPortraits } from './seedPortraits';
import { seedPots } from './seedPots';
import { seedReferees } from './seedReferees';
import { seedRota } from './seedRota';
import { seedSessions } from './seedSessions';
import { seedSquads } from './seedSquads';
import { seedStandings } from './seedStandings';
import { seedTrainings } from './seedTrainings';

async function seedClubAndTeams({ db, clubId, getId }: DemoClub): Promise<void> {
  await db
    .insertInto('clubs')
    .values({
      id: clubId,
      name: 'HC Duinrand',
      shortName: 'Duinrand',
      address: homeLocationAddress,
      privacyPolicyUrl: 'https://example.org/privacy',
      hasChatModule: true,
      hasHoursModule: true,
      hasFoodModule: true,
      foodOrderingUrl: demoOrderingUrl,
      // A placeholder id: the fictional club has no video.
      foodVideoId: 'DuinrandBar',
    })
    .execute();
  await db
    .insertInto('teams')
    .values(
      demoTeams.map(({ name, shortName, category }) => ({
        id: getId(name),
        clubId,
        name,
        shortName,
        category,
      })),
    )
    .execute();
}

const seedSteps = [
  seedClubAndTeams,
  seedMembers,
  seedPortraits,
  seedSessions,
  seedCalendarFeed,
  seedLocations,
  seedMatches,
  seedReferees,
  seedDuties,
  seedTrainings,
  seedEvents,
  seedAttendance,
  seedSquads,
  seedAbsences,
  seedRota,
  seedStandings,
  seedNews,
  seedPots,
  seedContracts,
  seedInvitations,
  seedAuditLog,
  seedMessages,
  seedNotifications,
];

/** Creates HC Duinrand, a fictional club halfway through its season at `now`. */
export async function seedDemoClub(db: Database, now: Date): Promise<DemoClub> {
  const idsByName = new Map<string, string>();
  function getId(name: string): string {
    const id = idsByName.get(name) ?? randomUUID();
    idsByName.set(name, id);
    return id;
  }
  const demo = { db, now, getId, clubId: randomUUID(), random: createRandom(1927) };
  await db.transaction().execute(async transaction => {
    for (const seedStep of seedSteps) await seedStep({ ...demo, db: transaction });
  });
  return demo;
}
