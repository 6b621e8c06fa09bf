import type {
  AssignmentChanges,
  AssignmentLists,
  MatchCandidate,
  MatchDetail,
} from '@stickside/contract';

export type CandidateRole = 'referee' | 'substitute';

/** `isExternal` marks a free-text name, whose `id` is not a member id. */
export type Candidate = MatchCandidate & { isExternal?: boolean };

export interface SelectionChanges {
  added: Candidate[];
  removed: Candidate[];
}

export function createExternalCandidate(name: string): Candidate {
  return { id: `external:${name}`, name, photoUrl: null, team: null, isExternal: true };
}

export function includesCandidate(candidates: readonly Candidate[], { id }: Candidate): boolean {
  return candidates.some(candidate => candidate.id === id);
}

export function subtractCandidates(
  candidates: readonly Candidate[],
  others: readonly Candidate[],
): Candidate[] {
  return candidates.filter(candidate => !includesCandidate(others, candidate));
}

export function listAssignedCandidates(
  { refereeMembers = [], referees = [], substitutes = [] }: MatchDetail,
  role: CandidateRole,
): Candidate[] {
  if (role === 'substitute') return substitutes;
  return [...refereeMembers, ...referees.map(createExternalCandidate)];
}

function buildLists(candidates: Candidate[], role: CandidateRole): AssignmentLists | undefined {
  if (candidates.length === 0) return undefined;
  const memberListName = role === 'referee' ? 'refereeMemberIds' : 'substituteIds';
  const lists: AssignmentLists = {};
  for (const { id, name, isExternal } of candidates) {
    if (isExternal) (lists.referees ??= []).push(name);
    else (lists[memberListName] ??= []).push(id);
  }
  return lists;
}

export function buildAssignmentChanges(
  { added, removed }: SelectionChanges,
  role: CandidateRole,
): AssignmentChanges {
  return { add: buildLists(added, role), remove: buildLists(removed, role) };
}
