import { runSql } from './runSql';

/** Makes `now()` return `instant` on each later connection to `databaseUrl`. */
export async function setDatabaseTime(databaseUrl: string, instant: Date): Promise<void> {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  // A function shadows a built-in one only when `search_path` lists `pg_catalog` after its schema.
  await runSql(
    databaseUrl,
    `create function public.now() returns timestamptz language sql stable
       as $$ select timestamptz '${instant.toISOString()}' $$;
     alter database ${databaseName} set search_path = public, pg_catalog`,
  );
}
