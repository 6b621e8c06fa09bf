import type { TestServer } from './TestServer';

/** Delivers the pending notifications, and returns the titles that each of `deviceTokens` received. */
export async function deliverTitles(
  server: TestServer,
  deviceTokens: string[],
): Promise<string[][]> {
  const messages = await server.deliverNotifications();
  return deviceTokens.map(token =>
    messages.filter(message => message.token === token).map(({ title }) => title),
  );
}
