import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs `npm run club:create`, and rejects when its exit code is not 0. */
export function runCreateClubScript(
  databaseUrl: string,
  options: string[],
): Promise<{ stdout: string }> {
  return promisify(execFile)('npm', ['run', '--silent', 'club:create', '--', ...options], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
