import { teamRoleSchema, type TeamRole } from '@stickside/contract';

import { createTextKey } from '../../../../textKeys';
import { createListParser, parseName } from '../../table/cellParsers';
import { createAliasLookup } from '../../table/cellText';
import type { ImportRow } from '../../table/ImportRow';

type RoleField = 'role' | 'secondRole';

const separatorPattern = /[,;/&+\n]| (?:en|and) /;

const listCandidateRoles = createAliasLookup<TeamRole>({
  player: ['player', 'speler', 'speelster', 'teamspeler', 'keeper', 'keepster', 'goalkeeper'],
  captain: ['captain', 'aanvoerder', 'aanvoerster'],
  trainer: ['trainer', 'trainster', 'hoofdtrainer', 'assistent-trainer', 'assistant trainer'],
  coach: ['coach', 'head coach', 'hoofdcoach', 'assistent-coach', 'assistant coach'],
  manager: ['manager', 'teammanager', 'teamleider', 'leider', 'teambegeleider', 'begeleider'],
  parent: ['parent', 'ouder', 'teamouder'],
});

const parseRoleNames = createListParser(separatorPattern, parseName, teamRoleSchema.options.length);

const roleOptions = [
  ...teamRoleSchema.options.map(role => ({ kind: 'role' as const, id: role, role })),
  { kind: 'none' as const, role: undefined },
];

function findRole(name: string): TeamRole | undefined {
  return listCandidateRoles(name)[0]?.key;
}

export function isRoleList(text: string): boolean {
  return text.split(separatorPattern).every(findRole);
}

export interface RowRoles {
  /** Undefined when the row names no role, and empty when none of its names means a role. */
  roles?: TeamRole[];
  isResolved: boolean;
}

/** Reads both role columns, and asks what each unknown name means. */
export function readRoles<Field extends string>(row: ImportRow<Field | RoleField>): RowRoles {
  const readNames = (field: RoleField): { field: RoleField; name: string }[] =>
    (row.read(field, parseRoleNames) ?? []).map(name => ({ field, name }));
  const secondNames = readNames('secondRole');
  // Beside a second column, the first can hold a group such as "Technische staf".
  const firstNames = readNames('role').filter(
    ({ name }) => secondNames.length === 0 || findRole(name),
  );
  const answers = [...firstNames, ...secondNames].map(({ field, name }) => {
    const role = findRole(name);
    if (role) return { role };
    return row.askQuestion({
      type: 'role',
      key: createTextKey(name),
      subject: name,
      field,
      errorCode: 'unknownRole',
      options: roleOptions,
    });
  });
  const roles = [...new Set(answers.flatMap(answer => answer?.role ?? []))];
  return { roles: answers.length > 0 ? roles : undefined, isResolved: answers.every(Boolean) };
}
