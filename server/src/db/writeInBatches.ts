/** Keeps a statement below PostgreSQL's 65,535 parameters. */
const batchSize = 2000;

/** Runs one statement for each batch of `rows`, and none when there are no rows. */
export async function writeInBatches<Row>(
  rows: Row[],
  buildStatement: (batch: Row[]) => { execute: () => Promise<unknown> },
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    await buildStatement(rows.slice(offset, offset + batchSize)).execute();
  }
}
