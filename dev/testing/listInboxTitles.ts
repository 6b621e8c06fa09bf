import type { TestMember } from './factories/members';
import type { TestServer } from './TestServer';

export async function listInboxTitles(server: TestServer, member: TestMember): Promise<string[]> {
  const { body } = await server.request('listNotifications', { as: member });
  return body.items.map(({ title }) => title);
}
