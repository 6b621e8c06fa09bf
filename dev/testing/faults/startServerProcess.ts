import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import { findUnusedPort } from '../../ports';
import { createRequester, type TestServer } from '../TestServer';

interface ServerProcess {
  url: string;
  request: TestServer['request'];
  /** Returns what the process has written to stdout and stderr so far. */
  getOutput: () => string;
  sendSignal: (signal: NodeJS.Signals) => void;
  /** `output` is everything that the process wrote to stdout and stderr. */
  exit: Promise<{ exitCode: number | null; output: string }>;
}

/** Runs the production entry point in a child process, until the end of the test. */
export async function startServerProcess(
  variables: Record<'DATABASE_URL' | 'SMTP_URL', string> & NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const port = await findUnusedPort();
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: {
      ...variables,
      HOST: '127.0.0.1',
      LOG_LEVEL: 'debug',
      PORT: String(port),
      SERVER_SECRET: 's'.repeat(32),
      MAIL_FROM: 'app@example.org',
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', data => (output += String(data)));
  }
  const exit = once(child, 'close').then(() => ({ exitCode: child.exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  await vi.waitUntil(() => output.includes('Server listening') || child.exitCode !== null, 50_000);
  if (child.exitCode !== null)
    throw new Error(
      `The server exited before listening, with exitCode=${child.exitCode}: ${output}`,
    );
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    request: createRequester(url),
    getOutput: () => output,
    sendSignal: signal => child.kill(signal),
    exit,
  };
}
