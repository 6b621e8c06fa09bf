import type { Caller } from '../../../access/caller';
import {
  createValueKey,
  type FormerValue,
  type IdentityField,
} from '../../directory/memberHistory';
import type { ContactChange } from '../../members/contactChanges';
import type { Person } from './identity/Person';
import type { PersonIndex } from './identity/PersonIndex';
import type { MemberValues } from './memberQueries';

export interface MergedMember {
  /** The values that the member has after the import. */
  values: MemberValues;
  /** Set when the address or phone number of a stored member changes. It holds only the file's values. */
  contactChange?: ContactChange;
  /** The fields whose stored value stays although the file has another. */
  retainedFields: IdentityField[];
  /** The file's other names and addresses of the member, by which the next import recognises them. */
  aliases: FormerValue[];
}

/** Returns the first value of `field` in the member's own rows, and reports rows that differ. */
function readOwnValue({ memberEntries }: Person, field: IdentityField): string | undefined {
  let firstValue: string | undefined;
  for (const { [field]: value, row, nameField } of memberEntries) {
    if (value === undefined) continue;
    firstValue ??= value;
    if (!hasEqualKey(field, value, firstValue)) {
      row.addError(field === 'name' ? nameField : field, 'conflictingValue');
    }
  }
  return firstValue;
}

function hasEqualKey(field: IdentityField, first: string, second: string): boolean {
  return first === second || createValueKey(field, first) === createValueKey(field, second);
}

/** The member's own rows take precedence, except over an address that an answer gave them as a parent. */
function listFileValues(person: Person, field: IdentityField): string[] {
  const ownValue = readOwnValue(person, field);
  const parentValues = person.parentEntries.flatMap(entry => entry[field] ?? []);
  if (ownValue === undefined) return parentValues;
  return field === 'email' ? [ownValue, ...parentValues] : [ownValue];
}

/** A member's own row can correct the spelling of their name, and any row a country code. */
function isStoredValue(
  { stored, memberEntries }: Person,
  field: IdentityField,
  value: string,
): boolean {
  const storedValue = stored?.[field];
  if (!storedValue || !hasEqualKey(field, value, storedValue)) return false;
  if (field === 'name' && memberEntries.length > 0) return value === storedValue;
  const hasCountryCode = field === 'phone' && /^\+\d+$/.test(storedValue);
  return !hasCountryCode || value === storedValue;
}

/** An empty cell keeps the stored value, and so does a value that was replaced in the app. */
function mergeMember(
  person: Person,
  index: PersonIndex,
  caller: Caller,
  parentEmail?: string,
): MergedMember {
  const { id: memberId, stored } = person;
  const retainedFields: IdentityField[] = [];

  /** Returns the file's value for `field`, or `undefined` when the stored one stays. */
  function selectNewValue(field: IdentityField, isLocked = false): string | undefined {
    const fileValues = listFileValues(person, field);
    const otherValues = fileValues.filter(value => !isStoredValue(person, field, value));
    const hasStoredValue = otherValues.length < fileValues.length;
    // A parent's new address is often in the row of only one of their children.
    if (hasStoredValue && field !== 'email') return undefined;
    const newValue = otherValues.find(
      value =>
        !isLocked &&
        !index.hasFormerValue(person, createValueKey(field, value)) &&
        !(field === 'email' && index.isRemovedParentEmail(person, value)),
    );
    if (!newValue && !hasStoredValue && otherValues.length > 0) retainedFields.push(field);
    return newValue;
  }

  const isSelfEdited = stored?.isContactSelfEdited === true;
  // The caller's own address changes only with a code that is sent to the new one.
  const email =
    selectNewValue('email', isSelfEdited || memberId === caller.memberId) ?? parentEmail;
  const phone = selectNewValue('phone', isSelfEdited);
  const storedNumber = person.numberSuccessor ? null : stored?.memberNumber;
  const values = {
    id: memberId,
    memberNumber: selectNewValue('memberNumber') ?? storedNumber ?? null,
    name: selectNewValue('name') ?? person.name,
    email: email ?? stored?.email ?? null,
    phone: phone ?? stored?.phone ?? null,
  };
  const { entries } = person;
  // A new address erases a hidden phone number, unless the change repeats that number.
  const repeatedPhone = entries.find(
    entry => entry.phone && isStoredValue(person, 'phone', entry.phone),
  )?.phone;
  const hasContactChange = stored && (email ?? phone) !== undefined;
  return {
    values,
    contactChange: hasContactChange
      ? { memberId, email, phone: phone ?? repeatedPhone }
      : undefined,
    retainedFields,
    aliases: (['name', 'email'] as const).flatMap(field =>
      entries.flatMap(({ [field]: value }) =>
        value && !hasEqualKey(field, value, values[field] ?? '') ? { memberId, field, value } : [],
      ),
    ),
  };
}

/**
 * Merges each of `people`. A child who shares an address that their parents replace gets the new one,
 * also without a row in the file, because the old address could still sign in as the child.
 */
export function mergeMembers(
  people: Person[],
  index: PersonIndex,
  caller: Caller,
): Map<Person, MergedMember> {
  const mergedByPerson = new Map(
    people.map(person => [person, mergeMember(person, index, caller)]),
  );
  const getEmail = (person: Person): string | null | undefined =>
    (mergedByPerson.get(person)?.values ?? person.stored)?.email;
  for (const [parent, { contactChange }] of [...mergedByPerson]) {
    const oldEmail = parent.stored?.email;
    if (!oldEmail || !contactChange?.email) continue;
    for (const child of parent.children) {
      const sharesOldEmail =
        child.id !== caller.memberId &&
        getEmail(child) === oldEmail &&
        child.linkedParents.includes(parent) &&
        child.linkedParents.every(linkedParent => getEmail(linkedParent) !== oldEmail);
      if (sharesOldEmail) {
        mergedByPerson.set(child, mergeMember(child, index, caller, contactChange.email));
      }
    }
  }
  return mergedByPerson;
}
