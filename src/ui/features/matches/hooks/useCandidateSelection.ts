import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { MatchCandidate, MatchDetail } from '@stickside/contract';
import type { RouteQuery } from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useZodForm, type ZodForm } from '@ui/shared/forms';
import type { ListSection } from '@ui/shared/layout';
import { useDebouncedSearch } from '@ui/shared/pickers';

import { useMatchCandidatesQuery } from './matchQueries';

/** `isExternal` marks a free-text name, whose `id` is not a member id. */
export type Candidate = MatchCandidate & { isExternal?: boolean };

const selectionFormSchema = z.object({ selection: z.array(z.custom<Candidate>()) });
type SelectionValues = z.infer<typeof selectionFormSchema>;

export interface CandidateSelectionOptions {
  match: MatchDetail;
  initialSelection: Candidate[];
  excludedIds?: readonly string[];
  maxCount: number;
}

interface CandidateSelection {
  form: ZodForm<SelectionValues, SelectionValues>;
  query: RouteQuery<'listMatchCandidates'>;
  sections: ListSection<Candidate>[];
  selection: Candidate[];
  searchText: string;
  changeSearchText: (text: string) => void;
  toggleCandidate: (candidate: Candidate) => void;
}

export function createExternalCandidate(name: string): Candidate {
  return { id: `external:${name}`, name, photoUrl: null, team: null, isExternal: true };
}

export function includesCandidate(candidates: readonly Candidate[], { id }: Candidate): boolean {
  return candidates.some(candidate => candidate.id === id);
}

/** Searches the club's members on the server, and holds the unsaved selection. */
export function useCandidateSelection({
  match,
  initialSelection,
  excludedIds = [],
  maxCount,
}: CandidateSelectionOptions): CandidateSelection {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const form = useZodForm(selectionFormSchema, { selection: initialSelection });
  const selection = useWatch({ control: form.control, name: 'selection' });
  // The selection is pinned on top only when the search changes, so that a tapped row stays in position.
  const [pinnedCandidates, setPinnedCandidates] = useState(initialSelection);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = useMatchCandidatesQuery(match.id, search);
  const pinnedItems = searchText.trim() ? [] : pinnedCandidates;
  const resultItems = (query.data?.items ?? []).filter(
    candidate => !excludedIds.includes(candidate.id) && !includesCandidate(pinnedItems, candidate),
  );

  function toggleCandidate(candidate: Candidate): void {
    const nextSelection = includesCandidate(selection, candidate)
      ? selection.filter(({ id }) => id !== candidate.id)
      : [...selection, candidate];
    if (nextSelection.length > maxCount) {
      showToast({ kind: 'error', message: t('validation.tooMany', { limit: maxCount }) });
    } else {
      form.setValue('selection', nextSelection, { shouldDirty: true });
    }
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    setPinnedCandidates(form.getValues('selection'));
  }

  const sections = [
    { key: 'pinned', title: t('matches.selected'), items: pinnedItems },
    { key: 'results', title: t('matches.clubMembers'), items: resultItems },
  ];
  return { form, query, sections, selection, searchText, changeSearchText, toggleCandidate };
}
