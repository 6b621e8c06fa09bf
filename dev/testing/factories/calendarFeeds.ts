import type { TestServer } from '../TestServer';

/** Returns the absolute URL of the calendar feed of the member whose session is `as`. */
export async function createFeedUrl(server: TestServer, as: { token: string }): Promise<string> {
  const { body } = await server.request('createCalendarFeed', { as });
  return server.url + body.url;
}
