import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '@dev/database/temporaryDatabase';
import { runCreateClubScript } from '@dev/testing/runCreateClubScript';
import { startTestServer } from '@dev/testing/TestServer';

const clubOptions = ['--name', 'HC Zeewind', '--admin-name', 'Willem Smit'];
const email = 'willem@example.org';

describe('club:create', () => {
  it('migrates an empty database, creates an admin who can sign in, and prints the id last', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);

    const { stdout } = await runCreateClubScript(database.url, [
      ...clubOptions,
      '--admin-email',
      email.toUpperCase(),
    ]);

    const server = await startTestServer(database.url);
    onTestFinished(server.stop);
    await server.request('requestCode', { body: { email } });
    const code = server.mailer.getLatestCode(email);
    const { body } = await server.request('verifyCode', { body: { email, code } });
    expect(body).toMatchObject({
      club: { id: stdout.trim().split('\n').at(-1), name: 'HC Zeewind' },
      member: { name: 'Willem Smit', isAdmin: true },
    });
  });

  it('names each missing or invalid option and exits with 1', async () => {
    const result = runCreateClubScript('', ['--name', 'HC Zeewind', '--admin-email', 'willem']);

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Missing or invalid: --admin-name, --admin-email'),
    });
  });

  it('creates a missing database, without the demo club', async () => {
    const database = await createTemporaryDatabase();
    await database.drop();
    onTestFinished(database.drop);

    await runCreateClubScript(database.url, [...clubOptions, '--admin-email', email]);

    const server = await startTestServer(database.url);
    onTestFinished(server.stop);
    const { body } = await server.request('listClubs', {});
    expect(body.items).toMatchObject([{ name: 'HC Zeewind' }]);
  });
});

describe("club:create's production entry point", () => {
  function runEntryPoint(env: NodeJS.ProcessEnv) {
    const command = ['--import', 'tsx', 'server/src/createClubCommand.ts'];
    const options = [...clubOptions, '--admin-email', email];
    return promisify(execFile)(process.execPath, [...command, ...options], { env });
  }

  it('names DATABASE_URL and the cause when the database does not exist', async () => {
    const database = await createTemporaryDatabase();
    await database.drop();

    await expect(runEntryPoint({ DATABASE_URL: database.url })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(`DATABASE_URL: .*${database.name}`),
    });
  });

  it('has no default for DATABASE_URL', async () => {
    await expect(runEntryPoint({})).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('DATABASE_URL'),
    });
  });
});
