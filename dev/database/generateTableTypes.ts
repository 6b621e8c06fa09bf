import { Cli, type Config } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';

export const tableTypesPath = 'server/src/db/tables.ts';

const codegenOptions: Config = {
  camelCase: true,
  dialect: 'postgres',
  includePattern: 'public.*',
  // Matches the type parsers in server/src/db/database.ts.
  typeMapping: { date: 'string', int8: 'number', numeric: 'number' },
  // PostgreSQL reports every column of a view as nullable.
  overrides: {
    columns: {
      'club_participations.activity_id': 'string',
      'club_participations.member_id': 'string',
      'club_participations.name': 'string',
      'club_participations.participant_group': 'ParticipantGroup',
      'club_participations.search_name': 'string',
      'club_participations.state': 'AttendanceState',
      'member_contacts.club_id': 'string',
      'member_contacts.contact_id': 'string',
      'member_contacts.has_signed_in': 'boolean',
      'member_contacts.member_id': 'string',
      'participations.activity_id': 'string',
      'participations.is_former': 'boolean',
      'participations.is_optional': 'boolean',
      'participations.member_id': 'string',
      'participations.participant_group': 'ParticipantGroup',
      'participations.state': 'AttendanceState',
      'participations.team_id': 'string',
      'team_audience.member_id': 'string',
      'team_audience.role': 'TeamRole',
      'team_audience.team_id': 'string',
    },
  },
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
