import { CellError } from '../table/ImportRow';
import type { TableFormat } from '../table/TableFormat';
import { valueRules } from '../table/valueRules';
import { parseRoles } from './memberParsers';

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
    'Lidnr',
    'Bondsnummer',
    'Membership number',
    'Member no',
    'Member ID',
  ],
  name: ['Name', 'Naam', 'Full name', 'Volledige naam', 'Member name', 'Naam lid'],
  firstName: ['First name', 'Roepnaam', 'Voornaam', 'Given name', 'Forename'],
  infix: ['Infix', 'Tussenvoegsel', 'Tussenvoegsels', 'Voorvoegsel'],
  lastName: ['Last name', 'Achternaam', 'Surname', 'Family name', 'Familienaam'],
  email: ['Email', 'E-mailadres', 'Email address', 'Mail', 'Mailadres'],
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
  ],
  team: ['Team', 'Teamnaam', 'Team name', 'Teams', 'Elftal'],
  category: ['Category', 'Categorie', 'Team category', 'Teamcategorie'],
  role: ['Role', 'Rol', 'Team role', 'Teamrol', 'Teamfunctie', 'Functie', 'Roles'],
  parentName: listParentHeaders(['', ' 1'], ['name', 'Naam', '']),
  parentEmail: listParentHeaders(['', ' 1'], ['email', 'E-mailadres', 'email address']),
  parentPhone: listParentHeaders(['', ' 1'], ['mobile', 'Mobiel', 'phone', 'Telefoon']),
  secondParentName: listParentHeaders([' 2'], ['name', 'Naam', '']),
  secondParentEmail: listParentHeaders([' 2'], ['email', 'E-mailadres', 'email address']),
  secondParentPhone: listParentHeaders([' 2'], ['mobile', 'Mobiel', 'phone', 'Telefoon']),
} as const;

export type MemberField = keyof typeof headersByField;

export const memberFormat: TableFormat<MemberField> = {
  headersByField,
  listRequiredFields(hasColumn) {
    const hasSplitName = !hasColumn('name') && (hasColumn('firstName') || hasColumn('lastName'));
    const fields: MemberField[] = hasSplitName ? ['firstName', 'lastName'] : ['name'];
    if (hasColumn('parentEmail')) fields.push('parentName');
    if (hasColumn('secondParentEmail')) fields.push('secondParentName');
    return fields;
  },
  getValueRules: () => ({
    email: valueRules.email,
    parentEmail: valueRules.email,
    secondParentEmail: valueRules.email,
    phone: valueRules.phone,
    parentPhone: valueRules.phone,
    secondParentPhone: valueRules.phone,
    role: { test: text => !(parseRoles(text, text) instanceof CellError), isConclusive: true },
    team: valueRules.teamName,
    memberNumber: valueRules.identifier,
    parentName: valueRules.personName,
  }),
};
