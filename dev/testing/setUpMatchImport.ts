import { beforeEach } from 'vitest';

import {
  selectActivities,
  type ActivityRecord,
} from '@server/modules/activities/records/activityQueries';
import { getClub } from '@server/modules/directory/clubQueries';
import type { ImportAnswers, ImportResult } from '@stickside/contract';

import { createClubTeam, type TestTeam } from './factories/clubs';
import { buildCsvFile, type ImportFile } from './factories/importFiles';
import { createAdmin, type TestMember } from './factories/members';
import { setUpTestServer } from './setUpTestServer';
import type { TestServer } from './TestServer';

interface MatchImportSetup {
  server: TestServer;
  /** The team MO14-1 of a new club for each test, and the admin who imports. */
  state: { team: TestTeam; admin: TestMember };
  importFile: (file: ImportFile, answers?: ImportAnswers) => Promise<ImportResult>;
  importLines: (...lines: string[]) => Promise<ImportResult>;
  previewLines: (...lines: string[]) => Promise<ImportResult>;
  /** Returns the club's matches, earliest first. */
  listMatches: () => Promise<ActivityRecord[]>;
}

export function setUpMatchImport(): MatchImportSetup {
  const server = setUpTestServer();
  const state = {} as MatchImportSetup['state'];

  beforeEach(async () => {
    state.team = await createClubTeam(server);
    state.admin = await createAdmin(state.team.club);
  });

  async function sendFile(
    file: ImportFile,
    answers?: ImportAnswers,
    query = {},
  ): Promise<ImportResult> {
    const input = { as: state.admin, file, query, fields: { answers } };
    return (await server.request('importMatches', input)).body;
  }

  return {
    server,
    state,
    importFile: sendFile,
    importLines: (...lines) => sendFile(buildCsvFile(...lines)),
    previewLines: (...lines) => sendFile(buildCsvFile(...lines), undefined, { dryRun: 'true' }),
    async listMatches() {
      const { db, clock } = server;
      const club = await getClub(db, state.team.clubId);
      return selectActivities({ db, club, now: clock.now() })
        .orderBy('activities.startsAt')
        .orderBy('activities.id')
        .execute();
    },
  };
}
