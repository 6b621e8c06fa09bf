import type { TeamRole } from '@stickside/contract';

import { splitWords } from '../../../../textKeys';
import type { ImportTable } from '../../table/buildTable';
import { parseIdentifier, parseName, parsePersonName } from '../../table/cellParsers';
import { CellError, type ImportRow } from '../../table/ImportRow';
import { memberFields, parentFields, type MemberField, type PersonFields } from '../memberFormat';
import { parseEmail, type ContactParser } from './contactParsers';
import type { ListedTeam, TeamReader } from './createTeamReader';
import { readRoles } from './readRoles';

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
  teams: ListedTeam[];
  /** The roles in each of `teams`. Undefined when the row names none. */
  roles?: TeamRole[];
  /** Whether a question about the row's team or role is unanswered. */
  hasUnresolvedRoles: boolean;
  parents: PersonEntry[];
}

/** Returns the name in the order in which it is spoken, or '' when the row has none. */
function readFullName(row: Row, fields: PersonFields): string {
  const name = row.read(fields.name, parsePersonName) ?? '';
  const firstName = row.read(fields.firstName, parseName) ?? '';
  const infix = row.read(fields.infix, parseName);
  const lastName = row.read(fields.lastName, parsePersonName);
  // Beside a first name, a column "Name" can hold the full name or only the last name.
  const isFullName =
    name !== '' && splitWords(firstName).every(word => splitWords(name).includes(word));
  const parts =
    isFullName && !(firstName && lastName) ? [name] : [firstName, infix, lastName ?? name];
  return parts.filter(Boolean).join(' ');
}

function readPerson(row: Row, fields: PersonFields, parsePhone: ContactParser): PersonEntry {
  const nameField = row.hasColumn(fields.name) ? fields.name : fields.lastName;
  const name = readFullName(row, fields);
  const email = row.read(fields.email, parseEmail);
  const needsName = fields === memberFields || name !== '' || email !== undefined;
  if (needsName && !row.hasErrors && parseName(name, name) instanceof CellError) {
    row.addError(nameField, name ? 'tooLong' : 'required');
  }
  return { row, nameField, name, email, phone: row.read(fields.phone, parsePhone) };
}

/** Returns an entry for each row without errors. */
export function readMemberEntries(
  table: ImportTable<MemberField>,
  readTeams: TeamReader,
  parsePhone: ContactParser,
): MemberEntry[] {
  const entries = table.rows.map((row): MemberEntry => {
    const member = readPerson(row, memberFields, parsePhone);
    const { teams, isResolved } = readTeams(row);
    // Without a team the cell names a function in the club, such as treasurer.
    const rowRoles = teams.length > 0 ? readRoles(row) : undefined;
    const roles = rowRoles?.roles;
    if (teams.length > 1 && roles && roles.length > 1) row.addError('role', 'ambiguousRole');
    return {
      ...member,
      memberNumber: row.read('memberNumber', parseIdentifier),
      teams,
      roles,
      hasUnresolvedRoles: !isResolved || rowRoles?.isResolved === false,
      parents: parentFields
        .map(fields => readPerson(row, fields, parsePhone))
        .filter(parent => parent.name),
    };
  });
  return entries.filter(entry => !entry.row.hasErrors);
}
