import { sql, type Compilable, type CompiledQuery, type Expression } from 'kysely';

import type { Database } from './database';

/** Returns the expression that stands for `values[name]` in a query of `compileOnce`. */
export type GetPlaceholder<Values> = <Name extends keyof Values>(
  name: Name,
) => Expression<Values[Name]>;

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

/**
 * Returns a function that runs a query with `values` for its placeholders, and builds and compiles
 * it on the first call only. It is for the busiest routes, where building and compiling take up to
 * half of a request's CPU time.
 */
export function compileOnce<Values, Row>(
  buildQuery: (db: Database, getPlaceholder: GetPlaceholder<Values>) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= buildQuery(db, name => sql`${new Placeholder<Values>(name)}`).compile();
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
