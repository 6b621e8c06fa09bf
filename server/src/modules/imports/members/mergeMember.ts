import { createTextKey } from '../table/cellText';
import type { CellError } from '../table/ImportRow';
import type { Person } from './identifyPeople';
import type { MemberValues } from './memberQueries';

/** Returns the first value of `field` in the member's own rows, and reports rows that differ. */
function selectValue(
  { memberEntries }: Person,
  field: 'name' | 'email' | 'phone',
): string | undefined {
  const createKey = field === 'name' ? createTextKey : String;
  let firstValue: string | undefined;
  for (const { [field]: value, row, nameField } of memberEntries) {
    if (value === undefined) continue;
    firstValue ??= value;
    if (createKey(value) !== createKey(firstValue)) {
      row.addError(field === 'name' ? nameField : field, 'conflictingValue');
    }
  }
  return firstValue;
}

/** Returns the values that `person` has after the import. An empty cell keeps the stored value. */
export function mergeMember(
  person: Person,
  parsePhone: (text: string) => string | CellError,
): MemberValues {
  const { id, stored, memberEntries, parentEntries } = person;
  const [email, phone] = (['email', 'phone'] as const).map(field => {
    const value = selectValue(person, field) ?? parentEntries.find(entry => entry[field])?.[field];
    return stored?.isContactSelfEdited ? undefined : value;
  });
  const isSamePhone =
    stored?.phone && (stored.phone === phone || parsePhone(stored.phone) === phone);
  return {
    id,
    memberNumber:
      stored?.memberNumber ?? memberEntries.find(entry => entry.memberNumber)?.memberNumber ?? null,
    name: selectValue(person, 'name') ?? stored?.name ?? parentEntries[0]?.name ?? '',
    email: email ?? stored?.email ?? null,
    phone: (isSamePhone ? undefined : phone) ?? stored?.phone ?? null,
  };
}
