import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { findSquadStatus } from '@domain/activities/squadStatus';
import {
  createExternalCandidate,
  includesCandidate,
  listAssignedCandidates,
  subtractCandidates,
  type Candidate,
  type CandidateRole,
  type SelectionChanges,
} from '@domain/matches/candidateSelection';
import { maxRefereeCount, maxSubstituteCount, type MatchDetail } from '@stickside/contract';
import type { RouteQuery } from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useZodForm, type ZodForm } from '@ui/shared/forms';
import type { ListSection } from '@ui/shared/layout';
import { useDebouncedSearch } from '@ui/shared/pickers';

import { useMatchCandidatesQuery } from './matchQueries';

const maxCounts = { referee: maxRefereeCount, substitute: maxSubstituteCount };

const selectionFormSchema = z.object({ selection: z.array(z.custom<Candidate>()) });
type SelectionValues = z.infer<typeof selectionFormSchema>;

interface CandidateSelection {
  form: ZodForm<SelectionValues, SelectionValues>;
  query: RouteQuery<'listMatchCandidates'>;
  sections: ListSection<Candidate>[];
  /** Includes `typedCandidate`. */
  selection: Candidate[];
  /** The difference between `selection` and the selection at mount or at any failed save. */
  changes: SelectionChanges;
  /** The search text as a referee's name, until the user picks a result of that search. */
  typedCandidate: Candidate | undefined;
  searchText: string;
  changeSearchText: (text: string) => void;
  toggleCandidate: (candidate: Candidate) => void;
  addTypedName: () => void;
  /** Records that `changes` were sent. A request that fails can still have been applied. */
  recordSubmission: () => void;
}

function listPlayerIds({ participants = [] }: MatchDetail): string[] {
  return participants
    .filter(({ group, isSubstitute }) => group === 'player' && !isSubstitute)
    .map(({ memberId }) => memberId);
}

/** Searches the club's members on the server, and holds the unsaved selection. */
export function useCandidateSelection(match: MatchDetail, role: CandidateRole): CandidateSelection {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isReferee = role === 'referee';
  const [initialSelection] = useState(() => listAssignedCandidates(match, role));
  const form = useZodForm(selectionFormSchema, { selection: initialSelection });
  const checkedCandidates = useWatch({ control: form.control, name: 'selection' });
  // The selection is pinned on top only when the search changes, so that a tapped row stays in position.
  const [pinnedCandidates, setPinnedCandidates] = useState(initialSelection);
  const [searchText, setSearchText] = useState('');
  const [hasPickedResult, setHasPickedResult] = useState(false);
  const [submittedCandidates, setSubmittedCandidates] = useState<Candidate[]>([]);
  const unsubmittedSelection = subtractCandidates(initialSelection, submittedCandidates);
  const [needsKeeper] = useState(!isReferee && findSquadStatus(match)?.needsKeeper);
  const query = useMatchCandidatesQuery(match.id, {
    search: useDebouncedSearch(searchText),
    substituteTeamId: isReferee ? undefined : match.team?.id,
    prefersKeepers: needsKeeper ? 'true' : undefined,
  });
  const externalCandidate = createExternalCandidate(searchText.trim());
  const isSearching = externalCandidate.name !== '';
  const isNewName = isSearching && !includesCandidate(checkedCandidates, externalCandidate);
  const typedCandidate = isReferee && isNewName && !hasPickedResult ? externalCandidate : undefined;
  const selection = typedCandidate ? [...checkedCandidates, typedCandidate] : checkedCandidates;
  const pinnedItems = isSearching ? [] : pinnedCandidates;
  const excludedIds = isReferee ? [] : listPlayerIds(match);
  const resultItems = subtractCandidates(query.data?.items ?? [], pinnedItems).filter(
    ({ id }) => !excludedIds.includes(id),
  );
  const suggestedItems = resultItems.filter(({ isSuggested }) => isSuggested);
  const changes = {
    added: subtractCandidates(selection, unsubmittedSelection),
    removed: subtractCandidates([...unsubmittedSelection, ...submittedCandidates], selection),
  };

  /** Returns false when the selection is full. */
  function checkCandidate(candidate: Candidate): boolean {
    const limit = maxCounts[role];
    const isFull = checkedCandidates.length >= limit;
    if (isFull) showToast({ kind: 'error', message: t('validation.tooMany', { limit }) });
    else form.setValue('selection', [...checkedCandidates, candidate]);
    return !isFull;
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    setHasPickedResult(false);
    setPinnedCandidates(form.getValues('selection'));
  }

  return {
    form,
    query,
    sections: [
      { key: 'pinned', title: t('matches.selected'), items: pinnedItems },
      { key: 'suggested', title: t('squad.suggested'), items: suggestedItems },
      {
        key: 'results',
        title: t('matches.clubMembers'),
        items: subtractCandidates(resultItems, suggestedItems),
      },
    ],
    selection,
    changes,
    typedCandidate,
    searchText,
    changeSearchText,
    recordSubmission: () => setSubmittedCandidates([...changes.added, ...changes.removed]),
    toggleCandidate(candidate) {
      setHasPickedResult(true);
      if (!includesCandidate(checkedCandidates, candidate)) checkCandidate(candidate);
      else form.setValue('selection', subtractCandidates(checkedCandidates, [candidate]));
    },
    addTypedName() {
      if (!isNewName || checkCandidate(externalCandidate)) changeSearchText('');
    },
  };
}
