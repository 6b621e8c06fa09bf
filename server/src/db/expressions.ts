import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';

/**
 * Returns the right operand of `column = any(ids)`, whose text is the same for any number of `ids`.
 * The subquery hides their number, for which PostgreSQL would plan the statement on every execution.
 */
export function matchAnyId(ids: readonly string[] | Expression<string[]>): RawBuilder<string> {
  return sql<string>`any((select ${ids}::uuid[])::uuid[])`;
}

/** Hides `instant` from the planner, which would plan a narrow range anew on every execution. */
export function hideInstant(instant: Date | Expression<Date>): RawBuilder<Date> {
  return sql<Date>`(select ${instant}::timestamptz)`;
}

/** Hides `value` from the planner, which would plan anew for each value to leave out a branch. */
export function hideBoolean(value: Expression<boolean>): RawBuilder<boolean> {
  return sql<boolean>`(select ${value}::boolean)`;
}

/** Returns the values of a one-column `subquery` as an array, in its order. */
export function collectArray<Row>(subquery: Expression<Row>): RawBuilder<Row[keyof Row][]> {
  return sql`array${subquery}`;
}

/**
 * Returns the right operand of `column = any(subquery)`. Unlike with `in`, PostgreSQL runs the
 * one-column `subquery` first, and then looks up each value in the index of `column`.
 */
export function matchAnyRow<Row>(subquery: Expression<Row>): RawBuilder<Row[keyof Row]> {
  return sql`any(${collectArray(subquery)})`;
}

/** Returns the number of rows of `query`, which has no selection yet, as a subquery. */
export function countRows<Tables, TableName extends keyof Tables>(
  query: SelectQueryBuilder<Tables, TableName, object>,
): RawBuilder<number> {
  return sql`${query.select(eb => eb.fn.countAll().as('rowCount'))}`;
}
