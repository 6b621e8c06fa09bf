import { groupBy, type NonEmptyArray } from '@stickside/contract';

import type { ClubContext } from '../../context';
import { loadAudienceResolver, type Audience } from './audiences';
import {
  isFollowerAudience,
  loadFollowerResolver,
  type FollowerAudience,
  type FollowerDevice,
} from './followers';

/** Something to notify `audience` of. The audience `club` is every device of the club, guests' too. */
export interface Subject {
  audience: Audience | FollowerAudience | 'club';
  /** The members whose names are in the text. Deleting the account of one deletes the notification. */
  namedMemberIds?: string[];
}

/** The inboxes and devices that receive exactly the same `subjects`. */
export interface RecipientGroup<Item> {
  subjects: NonEmptyArray<Item>;
  isClubWide: boolean;
  inboxMemberIds: string[];
  /** These members get a push on each of their devices, except `excludedDeviceIds`. */
  pushMemberIds: string[];
  /** Devices that are in `followerDevices` of another group, which also has this group's subjects. */
  excludedDeviceIds: string[];
  followerDevices: FollowerDevice[];
}

interface Entry<Item> {
  subject: Item;
  subjectIndex: number;
}

function isMemberAudience(audience: Subject['audience']): audience is Audience {
  return audience !== 'club' && !isFollowerAudience(audience);
}

export function listMemberAudiences(subjects: Subject[]): Audience[] {
  return subjects.map(({ audience }) => audience).filter(isMemberAudience);
}

/** Returns an entry for each subject and each member, and each follower's device, in its audience. */
async function resolveAudiences<Item extends Subject>(context: ClubContext, subjects: Item[]) {
  const listMemberIds = await loadAudienceResolver(context, listMemberAudiences(subjects));
  const listDevices = await loadFollowerResolver(
    context,
    subjects.map(({ audience }) => audience).filter(isFollowerAudience),
  );
  return {
    memberEntries: subjects.flatMap((subject, subjectIndex) =>
      isMemberAudience(subject.audience)
        ? listMemberIds(subject.audience).map(memberId => ({ memberId, subject, subjectIndex }))
        : [],
    ),
    followerEntries: subjects.flatMap((subject, subjectIndex) =>
      isFollowerAudience(subject.audience)
        ? listDevices(subject.audience).map(device => ({ device, subject, subjectIndex }))
        : [],
    ),
  };
}

function createGroup<Item>(subjects: NonEmptyArray<Item>): RecipientGroup<Item> {
  return {
    subjects,
    isClubWide: false,
    inboxMemberIds: [],
    pushMemberIds: [],
    excludedDeviceIds: [],
    followerDevices: [],
  };
}

/**
 * Puts each inbox and each device in one group. Favourites belong to a device, so a device gets its
 * member's subjects and those that it follows, and an inbox those of all of its member's devices.
 */
export async function groupRecipients<Item extends Subject>(
  context: ClubContext,
  subjects: Item[],
): Promise<RecipientGroup<Item>[]> {
  const { memberEntries, followerEntries } = await resolveAudiences(context, subjects);
  const entriesByMemberId = groupBy(memberEntries, entry => entry.memberId);
  const followerEntriesByMemberId = groupBy(followerEntries, entry => entry.device.memberId);
  const groupsByKey = new Map<string, RecipientGroup<Item>>();

  /** Returns the group for the subjects of `memberId` and `addedEntries`, of which there is at least one. */
  function getGroup(memberId: string | null, addedEntries: Entry<Item>[]): RecipientGroup<Item> {
    const ownEntries = memberId === null ? undefined : entriesByMemberId.get(memberId);
    const entries = [...(ownEntries ?? []), ...addedEntries];
    const key = entries.map(entry => entry.subjectIndex).join();
    const group =
      groupsByKey.get(key) ??
      createGroup([...new Set(entries.map(entry => entry.subject))] as NonEmptyArray<Item>);
    groupsByKey.set(key, group);
    return group;
  }

  for (const memberId of entriesByMemberId.keys()) {
    const group = getGroup(memberId, []);
    const deviceIds = followerEntriesByMemberId.get(memberId)?.map(({ device }) => device.id);
    group.pushMemberIds.push(memberId);
    if (deviceIds) group.excludedDeviceIds.push(...new Set(deviceIds));
    else group.inboxMemberIds.push(memberId);
  }
  for (const [memberId, entries] of followerEntriesByMemberId) {
    if (memberId !== null) getGroup(memberId, entries).inboxMemberIds.push(memberId);
  }
  for (const entries of groupBy(followerEntries, entry => entry.device.id).values()) {
    const [{ device }] = entries;
    getGroup(device.memberId, entries).followerDevices.push(device);
  }
  const clubGroups = subjects
    .filter(subject => subject.audience === 'club')
    .map(subject => ({ ...createGroup([subject]), isClubWide: true }));
  return [...clubGroups, ...groupsByKey.values()];
}
