import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Compilable,
  type InferResult,
  type PostgresPoolClient,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';

import { getStatementName } from './statementNames';
import type { DB } from './tables';

export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

/** The inferred row type of the query that the function `BuildQuery` returns. */
export type QueryRow<BuildQuery extends (...parameters: never[]) => Compilable> = InferResult<
  ReturnType<BuildQuery>
>[number];

const deadlockSqlState = '40P01';

const connectionTimeoutMs = 3_000;
const defaultQueryTimeoutMs = 30_000;
/** Frees the locks of an instance that has lost the network in the middle of a transaction. */
const idleTransactionTimeoutMs = 60_000;

/** The client waits this much longer than `statement_timeout`, for a database that hangs. */
const responseMarginMs = 2_000;

/** Values of `statement_timeout`, with which PostgreSQL cancels a statement. 0 never expires. */
interface QueryTimeouts {
  queryTimeoutMs?: number;
  /** Replaces `queryTimeoutMs` outside a transaction, and for `begin`. */
  autocommitTimeoutMs?: number;
}

/** A database that hangs fails a request's first query, well before the app's own timeout. */
export const requestQueryTimeouts: QueryTimeouts = { autocommitTimeoutMs: 5_000 };

/** The statements with which Kysely's driver opens a transaction. */
const transactionStartPattern = /^(begin$|start transaction)/;

// Queries are short and their rows are cached. PostgreSQL's defaults assume a spinning disk, and
// so scan whole tables for each row of a list. An `options` parameter in the URL replaces these.
const plannerOptions = '-c random_page_cost=1.1 -c jit=off';

// By default pg reads `date` as local midnight, and `bigint` and `numeric` as strings.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Whether PostgreSQL has rejected the statement and awaits the next one. */
function isStatementError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.severity !== 'FATAL';
}

/** Returns pg's `query_timeout`, which only ends the wait and cancels nothing. */
function getResponseTimeoutMs(statementTimeoutMs: number): number {
  return statementTimeoutMs === 0 ? 0 : statementTimeoutMs + responseMarginMs;
}

/**
 * Names each statement, which Kysely does not, applies the timeouts and discards a failed connection.
 * Without a response it can still be in its transaction, where a later write would never commit.
 */
async function acquireClient(
  pool: pg.Pool,
  { queryTimeoutMs, autocommitTimeoutMs }: Required<QueryTimeouts>,
): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  let statementTimeoutMs = autocommitTimeoutMs;
  let connectionError: Error | undefined;

  async function sendStatement(text: string, values?: unknown[]): Promise<pg.QueryResult> {
    if (connectionError) throw connectionError;
    const config = {
      name: getStatementName(text),
      text,
      values,
      query_timeout: getResponseTimeoutMs(statementTimeoutMs),
    };
    try {
      return await client.query(config);
    } catch (error) {
      if (!isStatementError(error)) connectionError = error as Error;
      throw error;
    }
  }

  async function query(text: string, values?: unknown[]): Promise<Partial<pg.QueryResult>> {
    if (!transactionStartPattern.test(text)) return sendStatement(text, values);
    // One message with both statements saves a round trip.
    await sendStatement(`${text}; set local statement_timeout = ${queryTimeoutMs}`);
    statementTimeoutMs = queryTimeoutMs;
    return { rows: [] };
  }

  // The cast leaves out Kysely's cursor overload, which only streaming uses.
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release: () => client.release(connectionError),
  };
}

export function createPool(databaseUrl: string, queryTimeoutMs = defaultQueryTimeoutMs): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: connectionTimeoutMs,
    statement_timeout: queryTimeoutMs,
    query_timeout: getResponseTimeoutMs(queryTimeoutMs),
    idle_in_transaction_session_timeout: idleTransactionTimeoutMs,
    options: plannerOptions,
  });
  // A dropped connection rejects its query and leaves the pool. It also emits 'error', which
  // would end the process without a listener.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));
  return pool;
}

export function createDatabase(
  databaseUrl: string,
  {
    queryTimeoutMs = defaultQueryTimeoutMs,
    autocommitTimeoutMs = queryTimeoutMs,
  }: QueryTimeouts = {},
): Database {
  const pool = createPool(databaseUrl, autocommitTimeoutMs);
  const timeouts = { queryTimeoutMs, autocommitTimeoutMs };
  return new Kysely<DB>({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireClient(pool, timeouts), end: () => pool.end() },
    }),
    plugins: [new CamelCasePlugin()],
  });
}

async function runAndRollBack<Result>(
  db: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const transaction = await db.startTransaction().execute();
  try {
    return await callback(transaction);
  } finally {
    await transaction.rollback().execute();
  }
}

/**
 * Runs `callback` with a copy of `context` whose `db` is a transaction. It runs once more when
 * PostgreSQL rolls it back to resolve a deadlock. With `dryRun` it never commits.
 */
export function runInTransaction<Context extends { db: Database }, Result>(
  context: Context,
  callback: (transaction: Omit<Context, 'db'> & { db: Transaction }) => Promise<Result>,
  { dryRun }: { dryRun?: boolean } = {},
): Promise<Result> {
  const runCallback = (db: Transaction): Promise<Result> => callback({ ...context, db });
  const runAttempt = (): Promise<Result> =>
    dryRun
      ? runAndRollBack(context.db, runCallback)
      : context.db.transaction().execute(runCallback);
  return runAttempt().catch((error: unknown) => {
    if (error instanceof pg.DatabaseError && error.code === deadlockSqlState) return runAttempt();
    throw error;
  });
}
