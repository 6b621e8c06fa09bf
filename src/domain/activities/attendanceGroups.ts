import { isCountedGroup, type Participant } from '@stickside/contract';

const groupNames = ['unknown', 'absent', 'present', 'staff'] as const;

export interface AttendanceGroup {
  /** `added` has those who joined the list after it was grouped. */
  name: (typeof groupNames)[number] | 'added';
  participants: Participant[];
}

export function getGroupName({ group, state }: Participant): AttendanceGroup['name'] {
  return isCountedGroup(group) ? state : 'staff';
}

/**
 * Groups the participants of `snapshot` by answer, with players before parents. Those who are only
 * in `currentParticipants` follow in a last group, so that they move no other row.
 */
export function groupParticipants(
  snapshot: Participant[],
  currentParticipants: Participant[],
): AttendanceGroup[] {
  const snapshotIds = new Set(snapshot.map(({ memberId }) => memberId));
  const orderedSnapshot = [
    ...snapshot.filter(({ group }) => group !== 'parent'),
    ...snapshot.filter(({ group }) => group === 'parent'),
  ];
  const groups: AttendanceGroup[] = [
    ...groupNames.map(name => ({
      name,
      participants: orderedSnapshot.filter(participant => getGroupName(participant) === name),
    })),
    {
      name: 'added',
      participants: currentParticipants.filter(({ memberId }) => !snapshotIds.has(memberId)),
    },
  ];
  return groups.filter(({ participants }) => participants.length > 0);
}
