import { randomUUID } from 'node:crypto';

import type { Caller } from '../../../../access/caller';
import type { IdentityField } from '../../../directory/memberHistory';
import { canReadContact } from '../../../members/permissions';
import type { MemberEntry, PersonEntry } from '../entries/readMemberEntries';
import type { StoredMember, StoredRole } from '../memberQueries';

/** A stored or new member, with the file's entries that describe them. */
export class Person {
  readonly id: string;
  readonly storedRoles: StoredRole[] = [];
  readonly linkedParents: Person[] = [];
  /** The parents whose link was removed in the app. */
  readonly removedParents: Person[] = [];
  /** The children of current links, of removed links and in the file. */
  readonly children: Person[] = [];
  readonly memberEntries: MemberEntry[] = [];
  readonly parentEntries: PersonEntry[] = [];
  /** The entry of another person who gets this person's member number. */
  numberSuccessor?: PersonEntry;
  /** Whether a skipped row, or one with an unanswered question, can describe this person. */
  hasUnresolvedRow = false;
  wasDeleted = false;

  /** `optionId` identifies the person in answers, and is equal in every request with the same file. */
  constructor(
    readonly optionId: string,
    readonly stored?: StoredMember,
  ) {
    this.id = stored?.id ?? randomUUID();
  }

  get entries(): PersonEntry[] {
    return [...this.memberEntries, ...this.parentEntries];
  }

  get name(): string {
    return this.getValue('name') ?? '';
  }

  get isActive(): boolean {
    return this.stored?.status !== 'deactivated';
  }

  get isInFile(): boolean {
    return this.memberEntries.length + this.parentEntries.length > 0;
  }

  get hasParents(): boolean {
    return (
      this.linkedParents.length + this.removedParents.length > 0 ||
      this.memberEntries.some(entry => entry.parents.length > 0)
    );
  }

  /** Returns the stored value, or else the file's first. */
  getValue(field: IdentityField): string | undefined {
    const findValue = (entries: PersonEntry[]): string | undefined =>
      entries.find(entry => entry[field])?.[field];
    return this.stored?.[field] ?? findValue(this.memberEntries) ?? findValue(this.parentEntries);
  }

  isContactHiddenFrom(caller: Caller): boolean {
    return this.stored !== undefined && !canReadContact(caller, this.stored);
  }
}
