import type { TableFormat } from '../table/TableFormat';
import { valueRules } from '../table/valueRules';
import { isRoleList } from './entries/readRoles';

/** Returns headers such as "Parent name", "Naam ouder" and "Ouder 1 naam". */
function listParentHeaders(
  suffixes: [string, ...string[]],
  labels: [english: string, dutch: string, ...string[]],
): [string, string, ...string[]] {
  const [suffix] = suffixes;
  const preferredHeaders: [string, string] = [
    `Parent${suffix} ${labels[0]}`,
    `${labels[1]} ouder${suffix}`,
  ];
  const allHeaders = ['Parent', 'ouder', 'ouder/verzorger', 'verzorger', 'Guardian']
    .flatMap(noun => suffixes.map(nounSuffix => noun + nounSuffix))
    .flatMap(noun => labels.flatMap(label => [`${noun} ${label}`, `${label} ${noun}`]))
    .map(header => header.trim());
  const otherHeaders = new Set(allHeaders.filter(header => !preferredHeaders.includes(header)));
  return [...preferredHeaders, ...otherHeaders];
}

const headersByField = {
  memberNumber: [
    'Member number',
    'Lidnummer',
    'Relatiecode',
    'Relatienummer',
    'Rel. code',
    'Lidnr',
    'Bondsnummer',
    'Membership number',
    'Member no',
    'Member ID',
  ],
  name: [
    'Name',
    'Naam',
    'Full name',
    'Volledige naam',
    'Member name',
    'Naam lid',
    'Voor- en achternaam',
  ],
  firstName: ['First name', 'Roepnaam', 'Voornaam', 'Given name', 'Forename'],
  infix: ['Infix', 'Tussenvoegsel', 'Tussenvoegsels', 'Voorvoegsel', 'Middle name'],
  lastName: ['Last name', 'Achternaam', 'Surname', 'Family name', 'Familienaam'],
  email: ['Email', 'E-mailadres', 'Email address', 'Mail', 'Mailadres', 'E-mail 1 - Value'],
  phone: [
    'Mobile',
    'Mobiel',
    'Mobile number',
    'Mobile phone',
    'Mobiel nummer',
    'Mobiele telefoon',
    'Phone',
    'Phone number',
    'Telephone',
    'Telefoon',
    'Telefoonnummer',
    'Tel',
    'Phone 1 - Value',
  ],
  team: ['Team', 'Teamnaam', 'Team name', 'Teams', 'Elftal'],
  category: ['Category', 'Categorie', 'Team category', 'Teamcategorie'],
  role: ['Role', 'Rol', 'Team role', 'Teamrol', 'Teamfunctie', 'Functie', 'Roles', 'Rol in team'],
  secondRole: [
    'Second role',
    'Tweede rol',
    'Functie',
    'Teamfunctie',
    'Staff role',
    'Role 2',
    'Rol 2',
  ],
  parentName: listParentHeaders(['', ' 1'], ['name', 'Naam', '']),
  parentFirstName: listParentHeaders(['', ' 1'], ['first name', 'Voornaam', 'Roepnaam']),
  parentInfix: listParentHeaders(['', ' 1'], ['infix', 'Tussenvoegsel']),
  parentLastName: listParentHeaders(['', ' 1'], ['last name', 'Achternaam', 'surname']),
  parentEmail: listParentHeaders(['', ' 1'], ['email', 'E-mailadres', 'email address']),
  parentPhone: listParentHeaders(['', ' 1'], ['mobile', 'Mobiel', 'phone', 'Telefoon']),
  secondParentName: listParentHeaders([' 2'], ['name', 'Naam', '']),
  secondParentFirstName: listParentHeaders([' 2'], ['first name', 'Voornaam', 'Roepnaam']),
  secondParentInfix: listParentHeaders([' 2'], ['infix', 'Tussenvoegsel']),
  secondParentLastName: listParentHeaders([' 2'], ['last name', 'Achternaam', 'surname']),
  secondParentEmail: listParentHeaders([' 2'], ['email', 'E-mailadres', 'email address']),
  secondParentPhone: listParentHeaders([' 2'], ['mobile', 'Mobiel', 'phone', 'Telefoon']),
} as const;

export type MemberField = keyof typeof headersByField;

/** The fields that describe one person of a row. */
export type PersonFields = Record<
  'name' | 'firstName' | 'infix' | 'lastName' | 'email' | 'phone',
  MemberField
>;

export const memberFields: PersonFields = {
  name: 'name',
  firstName: 'firstName',
  infix: 'infix',
  lastName: 'lastName',
  email: 'email',
  phone: 'phone',
};

export const parentFields = (['parent', 'secondParent'] as const).map((prefix): PersonFields => ({
  name: `${prefix}Name`,
  firstName: `${prefix}FirstName`,
  infix: `${prefix}Infix`,
  lastName: `${prefix}LastName`,
  email: `${prefix}Email`,
  phone: `${prefix}Phone`,
}));

export const memberFormat: TableFormat<MemberField> = {
  headersByField,
  listRequiredFields: hasColumn =>
    [memberFields, ...parentFields.filter(fields => hasColumn(fields.email))].flatMap(
      ({ name, firstName, lastName }) => {
        const hasSplitName = !hasColumn(name) && (hasColumn(firstName) || hasColumn(lastName));
        return hasSplitName ? [firstName, lastName] : [name];
      },
    ),
  getValueRules: () => ({
    email: valueRules.email,
    parentEmail: valueRules.email,
    secondParentEmail: valueRules.email,
    phone: valueRules.phone,
    parentPhone: valueRules.phone,
    secondParentPhone: valueRules.phone,
    role: { test: isRoleList, isConclusive: true },
    team: valueRules.teamName,
    memberNumber: valueRules.identifier,
    parentName: valueRules.personName,
  }),
};
