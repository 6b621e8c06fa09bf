import type { TeamRole } from '@stickside/contract';

import type { ImportTable } from '../table/buildTable';
import { parseIdentifier, parseName } from '../table/cellParsers';
import { createTextKey } from '../table/cellText';
import { CellError, type CellParser, type ImportRow } from '../table/ImportRow';
import type { MemberField } from './memberFormat';
import { parseEmail, parseRoles, parseTeamNames } from './memberParsers';

type Row = ImportRow<MemberField>;

/** A person as one row describes them: the row's member, or one of their parents. */
export interface PersonEntry {
  row: Row;
  /** The field under which errors about this person are reported. */
  nameField: MemberField;
  name: string;
  memberNumber?: string;
  email?: string;
  phone?: string;
}

export interface MemberEntry extends PersonEntry {
  teamNames: string[];
  category?: string;
  roles: TeamRole[];
  parents: PersonEntry[];
}

function readFullName(row: Row, nameField: MemberField): string {
  const [name = '', firstName = '', infix = '', lastName = ''] = (
    ['name', 'firstName', 'infix', 'lastName'] as const
  ).map(field => row.read(field, parseName));
  // Beside a first name, a column "Name" can hold the full name or only the last name.
  const isFullName = name !== '' && createTextKey(name).includes(createTextKey(firstName));
  const parts =
    isFullName && !(firstName && lastName) ? [name] : [firstName, infix, lastName || name];
  const fullName = parts.filter(Boolean).join(' ');
  if (!row.hasErrors && parseName(fullName, fullName) instanceof CellError) {
    row.addError(nameField, fullName ? 'tooLong' : 'required');
  }
  return fullName;
}

function readParents(row: Row, parsePhone: CellParser<string>): PersonEntry[] {
  return (['parent', 'secondParent'] as const).flatMap(prefix => {
    const nameField = `${prefix}Name` as const;
    const email = row.read(`${prefix}Email`, parseEmail);
    const phone = row.read(`${prefix}Phone`, parsePhone);
    const name = email ? row.readRequired(nameField, parseName) : row.read(nameField, parseName);
    return name ? { row, nameField, name, email, phone } : [];
  });
}

/** Returns an entry for each row without errors. */
export function readMemberEntries(
  table: ImportTable<MemberField>,
  parsePhone: CellParser<string>,
): MemberEntry[] {
  const nameField = table.hasColumn('name') ? 'name' : 'lastName';
  const entries = table.rows.map((row): MemberEntry => {
    const name = readFullName(row, nameField);
    const teamNames = row.read('team', parseTeamNames) ?? [];
    // Without a team the cell names a function in the club, such as treasurer.
    const roles = (teamNames.length > 0 ? row.read('role', parseRoles) : undefined) ?? [];
    if (teamNames.length > 1 && roles.length > 1) row.addError('role', 'ambiguousRole');
    return {
      row,
      nameField,
      name,
      teamNames,
      roles,
      memberNumber: row.read('memberNumber', parseIdentifier),
      email: row.read('email', parseEmail),
      phone: row.read('phone', parsePhone),
      category: row.read('category', parseName),
      parents: readParents(row, parsePhone),
    };
  });
  return entries.filter(entry => !entry.row.hasErrors);
}
