import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  buildAssignmentChanges,
  includesCandidate,
  listAssignedCandidates,
  type Candidate,
  type CandidateRole,
} from '@domain/matches/candidateSelection';
import { getSelectionDutyChanges } from '@domain/matches/dutyChanges';
import { matchesSearch } from '@stickside/contract';
import { Button, Caption, SearchField, Stack, Tag } from '@ui/shared/components';
import { CandidateRow } from '@ui/shared/duties/CandidateRow';
import { useDutyConfirmation } from '@ui/shared/duties/useDutyConfirmation';
import { useConfirmDiscard, type ConfirmationOptions } from '@ui/shared/feedback';
import { useFormSubmit } from '@ui/shared/forms';
import { joinDetails } from '@ui/shared/i18n';
import { SectionedList, Sheet } from '@ui/shared/layout';
import { spacing } from '@ui/shared/theme';

import { useUpdateAssignments } from '../../hooks/matchQueries';
import { useCandidateSelection } from '../../hooks/useCandidateSelection';
import type { MatchSheetProps } from '../../hooks/useMatchActions';
import { CandidateDetails } from '../CandidateDetails';
import { CandidateListFooter } from '../CandidateListFooter';

/** Picks the referees or substitutes of a match from the whole club, with clash warnings. */
export function CandidateSheet({
  match,
  candidateRole,
  onClose,
}: MatchSheetProps & { candidateRole: CandidateRole }): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const getDutyConfirmation = useDutyConfirmation(match);
  const updateAssignments = useUpdateAssignments(match);
  const { form, query, sections, selection, changes, typedCandidate, searchText, ...actions } =
    useCandidateSelection(match, candidateRole);
  const { isSubmitting } = useFormState({ control: form.control });
  const submitForm = useFormSubmit({
    form,
    getConfirmation,
    onSubmit() {
      actions.recordSubmission();
      return updateAssignments(buildAssignmentChanges(changes, candidateRole));
    },
    onSaved: onClose,
  });
  const isReferee = candidateRole === 'referee';
  const isDirty = changes.added.length + changes.removed.length > 0;
  const typedName = searchText.trim();
  const emptyKey = !isReferee && match.opponentTeamId ? 'noEligibleMembers' : 'noMembers';

  function getConfirmation(): ConfirmationOptions | undefined {
    const dutyConfirmation = getDutyConfirmation(
      getSelectionDutyChanges(changes, listAssignedCandidates(match, candidateRole)),
    );
    const hasSearchResult = query.data?.items.some(({ name, team }) =>
      [name, team?.name ?? ''].some(text => matchesSearch(text, typedName)),
    );
    if (!typedCandidate || !hasSearchResult) return dutyConfirmation;
    // `typedName` can be an abandoned search instead of a name.
    return {
      title: t('matches.externalRefereeTitle', { name: typedName }),
      message: [t('matches.externalRefereeMessage'), dutyConfirmation?.message]
        .filter(Boolean)
        .join('\n'),
      confirmLabel: t('common.save'),
    };
  }

  function renderCandidate(candidate: Candidate): ReactNode {
    return (
      <CandidateRow
        role="checkbox"
        candidate={candidate}
        isSelected={includesCandidate(selection, candidate)}
        onPress={() => actions.toggleCandidate(candidate)}
      >
        <CandidateDetails candidate={candidate} />
        {candidate.isKeeper && <Tag tone="training" label={t('squad.keeper')} />}
        {candidate.isExternal && <Caption>{t('matches.externalReferee')}</Caption>}
      </CandidateRow>
    );
  }

  const saveLabel = joinDetails(
    t('common.save'),
    t('pickers.selectedCount', { count: selection.length }),
  );
  return (
    <Sheet
      title={t(isReferee ? 'matches.referees' : 'matches.substitutes')}
      isFullHeight
      onClose={isDirty ? () => confirmDiscard(onClose) : onClose}
      footer={<Button label={saveLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Stack style={styles.toolbar}>
        <SearchField
          label={t(isReferee ? 'matches.searchOrType' : 'matches.searchMembers')}
          value={searchText}
          onChange={actions.changeSearchText}
        />
      </Stack>
      <SectionedList
        sections={sections}
        renderItem={renderCandidate}
        ListFooterComponent={
          <CandidateListFooter
            query={query}
            emptyMessage={t(`matches.${emptyKey}`)}
            typedName={isReferee ? typedName : ''}
            onAddName={actions.addTypedName}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
