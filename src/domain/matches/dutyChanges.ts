import type { Clash, Task, TaskChanges } from '@stickside/contract';

import {
  includesCandidate,
  subtractCandidates,
  type Candidate,
  type SelectionChanges,
} from './candidateSelection';

export interface DutyHolder {
  id: string;
  name: string;
  clash?: Clash;
}

/** The members who get a duty, who lose one, and whose task gets another title. */
export type DutyChanges = Partial<Record<'assigned' | 'released' | 'renamed', DutyHolder[]>>;

/** Returns the assignee of `task`, unless it is open or done. */
export function listTaskHolders(task: Task | undefined): DutyHolder[] {
  if (!task?.assigneeId || task.state === 'done') return [];
  return [{ id: task.assigneeId, name: task.assigneeName ?? '' }];
}

/** Returns the effect of saving `changes` to `task`, which is undefined for a new one. */
export function getTaskDutyChanges(
  task: Task | undefined,
  { assigneeId = task?.assigneeId, title = task?.title }: TaskChanges,
  candidates: DutyHolder[],
): DutyChanges {
  const holders = listTaskHolders(task);
  if (assigneeId !== task?.assigneeId) {
    return { assigned: candidates.filter(({ id }) => id === assigneeId), released: holders };
  }
  return title === task?.title ? {} : { renamed: holders };
}

/** Returns the effect of saving a selection when the match has `assignedCandidates`. */
export function getSelectionDutyChanges(
  { added, removed }: SelectionChanges,
  assignedCandidates: Candidate[],
): DutyChanges {
  const isMember = ({ isExternal }: Candidate): boolean => !isExternal;
  return {
    assigned: subtractCandidates(added.filter(isMember), assignedCandidates),
    released: removed
      .filter(isMember)
      .filter(member => includesCandidate(assignedCandidates, member)),
  };
}
