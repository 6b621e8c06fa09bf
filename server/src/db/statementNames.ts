/** Bounds the plans that a connection keeps. A partial update has one text per set of columns. */
export const maxStatementNameCount = 1_000;

const multiRowInsertPattern = / values \(.*\), \(/;
const statementNamesByText = new Map<string, string>();

/**
 * Returns the name under which a connection prepares `text` once and then reuses its plan. It is
 * undefined for a text without parameters, which can hold several statements, and for a multi-row
 * insert, whose text depends on its row count.
 */
export function getStatementName(text: string): string | undefined {
  const knownName = statementNamesByText.get(text);
  if (knownName || statementNamesByText.size >= maxStatementNameCount) return knownName;
  if (!text.includes('$1') || multiRowInsertPattern.test(text)) return undefined;
  const name = `statement${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return name;
}
