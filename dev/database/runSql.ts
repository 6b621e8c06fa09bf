import pg from 'pg';

/** Runs `text` on a connection of its own, so that a setting such as a dump's `search_path` ends with it. */
export async function runSql(databaseUrl: string, text: string): Promise<pg.QueryResult> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(text).finally(() => client.end());
}
