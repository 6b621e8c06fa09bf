/**
 * Returns an SQL expression for the rows of `selectSql` as a JSON array, in their order. It is
 * faster than `json_build_object`, which looks up the type of each key and value for every row.
 */
export function buildJsonListSql(selectSql: string): string {
  return `array_to_json(array(select list_item from (${selectSql}) list_item))`;
}

/**
 * Returns `any(...)` for the array of ids in `parameter`, such as `$1`. The subquery hides the
 * array's length, for which PostgreSQL would plan a prepared statement again on every execution.
 */
export function buildAnyIdSql(parameter: string): string {
  return `any((select ${parameter}::uuid[])::uuid[])`;
}
