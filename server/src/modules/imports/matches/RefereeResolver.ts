import { groupBy, maxRefereeCount } from '@stickside/contract';

import type { MemberStatus } from '../../../db/tables';
import { createTextKey, splitWords } from '../../../textKeys';
import { createValueKey, hashValueKey, type HashingContext } from '../../directory/memberHistory';
import { isUnannounced } from '../fixtures/dateParsers';
import { groupByKeys } from '../groupByKeys';
import { listDeletedMembers, listStoredMembers } from '../members/memberQueries';
import { memoize } from '../memoize';
import { createListParser, createTextParser, parseName } from '../table/cellParsers';
import { CellError, type CellParser } from '../table/ImportRow';

export interface Referees {
  refereeMemberIds: string[];
  refereeNames: string[];
}

interface StoredReferees extends Referees {
  declinedRefereeIds: string[];
  imported?: { refereeHashes: string[] | null };
}

interface Member {
  id: string;
  name: string;
  status: MemberStatus;
  formerValueHashes: string[];
}

/** `id` is set for a member. */
interface Referee {
  id?: string;
  name: string;
}

const parseNameGroups = createListParser(
  /[;/&\n]| en | and /,
  createTextParser(Infinity),
  maxRefereeCount,
);
const parseNameList = createListParser(/,/, parseName, maxRefereeCount);
/** Only what follows a surname ends in an initial or an infix: "J.", "Daan de". */
const givenNamePattern = /^(\p{Lu}\. ?)+$| (van|de[nr]?|te[nr]?|'t|el)$/u;

function buildColumns(referees: Referee[]): Referees {
  return {
    refereeMemberIds: [...new Set(referees.flatMap(({ id }) => id ?? []))],
    refereeNames: [...new Set(referees.flatMap(({ id, name }) => (id ? [] : name)))],
  };
}

/** Reads referees' names, and finds the members that they mean. */
export class RefereeResolver {
  private readonly membersById: Map<string, Member>;
  private readonly membersByName: Map<string, Member[]>;
  private readonly membersByFormerHash: Map<string, Member[]>;

  private constructor(
    members: Member[],
    private readonly deletedNameHashes: Set<string>,
    private readonly hashMemberName: (name: string) => string,
  ) {
    this.membersById = new Map(members.map(member => [member.id, member]));
    this.membersByName = groupBy(members, member => createTextKey(member.name));
    this.membersByFormerHash = groupByKeys(members, member => member.formerValueHashes);
  }

  static async load(context: HashingContext): Promise<RefereeResolver> {
    const deletedMembers = await listDeletedMembers(context);
    return new RefereeResolver(
      await listStoredMembers(context),
      new Set(deletedMembers.flatMap(member => member.nameHashes)),
      memoize(name => hashValueKey(context, createValueKey('name', name))),
    );
  }

  /** Equal for every order of a name's words. */
  readonly hashName = (name: string): string =>
    this.hashMemberName(splitWords(name).sort().join(' ')).slice(0, 8);

  /** A comma separates two names, or a surname from its given name: "Wit, Daan de" is "Daan de Wit". */
  private splitAtCommas(text: string): string[] {
    const parts = text.split(',').map(part => part.trim());
    const names: string[] = [];
    for (let index = 0; index < parts.length; index++) {
      const [part = '', nextPart = ''] = parts.slice(index, index + 2);
      const joinedName = `${nextPart} ${part}`;
      const isSurname =
        this.membersByName.has(createTextKey(joinedName)) || givenNamePattern.test(nextPart);
      names.push(isSurname ? joinedName : part);
      if (isSurname) index++;
    }
    return names;
  }

  readonly parseNames: CellParser<string[]> = (text, rawText) => {
    const groups = parseNameGroups(text, rawText);
    if (groups instanceof CellError) return groups;
    const names = groups.flatMap(group => this.splitAtCommas(group));
    return parseNameList(text, names.filter(name => !isUnannounced(name)).join());
  };

  /**
   * A name means a member who is already assigned, or else the only active member with it. The name
   * of a deactivated or deleted member, or of one who declined, resolves to no referee, so the
   * match still needs one.
   */
  private resolveName(name: string, stored: StoredReferees | undefined): Referee[] {
    const hash = this.hashMemberName(name);
    const members =
      this.membersByName.get(createTextKey(name)) ?? this.membersByFormerHash.get(hash) ?? [];
    if (members.length === 0) return this.deletedNameHashes.has(hash) ? [] : [{ name }];
    const assignedMember = members.find(({ id }) => stored?.refereeMemberIds.includes(id));
    if (assignedMember) return [assignedMember];
    if (members.some(({ id }) => stored?.declinedRefereeIds.includes(id))) return [];
    const activeMembers = members.filter(member => member.status === 'active');
    return activeMembers.length > 1 ? [{ name }] : activeMembers;
  }

  /** An anonymised member stays the referee of a past match, with an empty name. */
  listReferees({ refereeMemberIds, refereeNames }: Referees): Referee[] {
    return [
      ...refereeMemberIds.map(id => this.membersById.get(id) ?? { id, name: '' }),
      ...refereeNames.map(name => ({ name })),
    ];
  }

  /** Returns the referees that `names` mean, or `stored` for an empty cell. */
  resolveNames(names: string[], stored?: StoredReferees): Referees {
    if (names.length === 0 && stored) return buildColumns(this.listReferees(stored));
    return buildColumns(names.flatMap(name => this.resolveName(name, stored)));
  }

  /**
   * Applies to `stored` the names that the file has added and removed since the previous import.
   * The file's list replaces it when that is its first list, or the app replaced the same referee.
   * The referees of a match that no import has recorded count as edited in the app.
   */
  mergeNames(names: string[], stored: StoredReferees | undefined): Referees {
    if (!stored || names.length === 0) return this.resolveNames(names, stored);
    const referees = this.listReferees(stored);
    if (!stored.imported && referees.length > 0) return buildColumns(referees);
    const previousHashes = stored.imported?.refereeHashes;
    if (!previousHashes) return this.resolveNames(names, stored);

    const hashes = names.map(this.hashName);
    const removedHashes = previousHashes.filter(hash => !hashes.includes(hash));
    const retainedReferees = referees.filter(({ name }) =>
      removedHashes.every(hash => hash !== this.hashName(name)),
    );
    const addedReferees = names
      .filter((_name, index) => !previousHashes.includes(hashes[index] ?? ''))
      .flatMap(name => this.resolveName(name, stored));
    const mergedReferees = [...retainedReferees, ...addedReferees];
    const isRemovedInBoth = referees.length - retainedReferees.length < removedHashes.length;
    const hasConflict =
      (isRemovedInBoth && addedReferees.length > 0) ||
      mergedReferees.length > Math.max(maxRefereeCount, referees.length);
    return hasConflict ? this.resolveNames(names, stored) : buildColumns(mergedReferees);
  }
}
