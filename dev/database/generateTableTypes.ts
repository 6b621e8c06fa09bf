import { Cli, type Config } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';

export const tableTypesPath = 'server/src/db/tables.ts';

const codegenOptions: Config = {
  camelCase: true,
  dialect: 'postgres',
  includePattern: 'public.*',
  // Matches the type parsers in server/src/db/database.ts.
  typeMapping: { date: 'string', int8: 'number', numeric: 'number' },
};

/** Returns the formatted source of `tableTypesPath` for the migrated database at `databaseUrl`. */
export async function generateTableTypes(databaseUrl: string): Promise<string> {
  const source = await new Cli().generate({
    ...codegenOptions,
    url: databaseUrl,
    outFile: null,
    logLevel: 'silent',
  });
  return format(source, { ...(await resolveConfig(tableTypesPath)), filepath: tableTypesPath });
}
