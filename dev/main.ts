import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { createServer } from 'vite';
import { z } from 'zod';

import { parseVariables, portSchema } from '@server/environment';
import { registerShutdownHandler, runCommand } from '@server/runCommand';

import { demoLogins } from './demoLogins';
import { assertPortFree } from './ports';
import { createViteConfig } from './preview/createViteConfig';
import { startDevServer } from './server/devServer';

const variablesSchema = z.object({
  PREVIEW_PORT: portSchema.default(5173),
  METRO_PORT: portSchema.default(8081),
});

function startMetro(port: number): ChildProcess {
  const cliPath = path.resolve(import.meta.dirname, '../node_modules/react-native/cli.js');
  return fork(cliPath, ['start', '--no-interactive', `--port=${port}`], {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

runCommand(async () => {
  const { PREVIEW_PORT, METRO_PORT } = parseVariables(variablesSchema, process.env);
  await assertPortFree(PREVIEW_PORT, 'PREVIEW_PORT');
  await assertPortFree(METRO_PORT, 'METRO_PORT');
  const server = await startDevServer();
  const preview = await createServer(createViteConfig(server.url, PREVIEW_PORT));
  await preview.listen();
  const metro = startMetro(METRO_PORT);
  process.on('exit', () => metro.kill());
  registerShutdownHandler(async () => {
    await preview.close();
    await server.stop();
  });

  const loginLines = Object.values(demoLogins).map(
    ({ email, description }) => `  ${email.padEnd(20)} ${description}`,
  );
  console.log(`
Preview  http://127.0.0.1:${PREVIEW_PORT}/preview/
Server   ${server.url}
Metro    http://127.0.0.1:${METRO_PORT}

Demo logins (the code appears in the preview's side panel, and at ${server.url}/dev/mail):
${loginLines.join('\n')}

Ctrl-C stops everything.`);
});
