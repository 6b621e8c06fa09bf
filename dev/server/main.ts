import { registerShutdownHandler, runCommand } from '@server/runCommand';

import { startDevServer } from './devServer';

runCommand(async () => {
  const server = await startDevServer();
  registerShutdownHandler(server.stop);
  console.log(`The dev server listens on ${server.url}. Sign-in codes: ${server.url}/dev/mail`);
});
