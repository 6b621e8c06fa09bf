import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MatchChanges } from '@stickside/contract';
import { Button, Caption, EmptyState, SearchField, Stack } from '@ui/shared/components';
import { useConfirmDiscard } from '@ui/shared/feedback';
import { useFormSubmit } from '@ui/shared/forms';
import { joinDetails } from '@ui/shared/i18n';
import { QueryContent, SectionedList, Sheet } from '@ui/shared/layout';
import { TeamName } from '@ui/shared/teams/TeamName';
import { spacing } from '@ui/shared/theme';

import { useUpdateMatch } from '../../hooks/matchQueries';
import { useAssignmentConfirmation } from '../../hooks/useAssignmentConfirmation';
import {
  createExternalCandidate,
  includesCandidate,
  useCandidateSelection,
  type Candidate,
  type CandidateSelectionOptions,
} from '../../hooks/useCandidateSelection';
import type { MatchSheetProps } from '../../hooks/useMatchActions';
import { CandidateRow } from '../CandidateRow';

interface CandidateSheetProps extends MatchSheetProps, CandidateSelectionOptions {
  title: string;
  /** Offers to add the search text as the name of someone who is not a member. */
  allowsExternalNames?: boolean;
  buildChanges: (selection: Candidate[]) => MatchChanges;
}

/** Picks the referees or substitutes of a match from the whole club, with clash warnings. */
export function CandidateSheet({
  title,
  allowsExternalNames,
  buildChanges,
  onClose,
  ...options
}: CandidateSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const getAssignmentConfirmation = useAssignmentConfirmation();
  const updateMatch = useUpdateMatch(options.match);
  const { form, query, sections, selection, searchText, changeSearchText, toggleCandidate } =
    useCandidateSelection(options);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const addedMembers = selection.filter(
    candidate => !candidate.isExternal && !includesCandidate(options.initialSelection, candidate),
  );
  const submitForm = useFormSubmit({
    form,
    getConfirmation: () => getAssignmentConfirmation(addedMembers),
    onSubmit: () => updateMatch(buildChanges(selection)),
    onSaved: onClose,
  });
  const typedName = searchText.trim();

  function addTypedName(): void {
    const candidate = createExternalCandidate(typedName);
    if (!includesCandidate(selection, candidate)) toggleCandidate(candidate);
    changeSearchText('');
  }

  function renderCandidate(candidate: Candidate): ReactNode {
    const { team, isExternal } = candidate;
    return (
      <CandidateRow
        role="checkbox"
        candidate={candidate}
        isSelected={includesCandidate(selection, candidate)}
        onPress={() => toggleCandidate(candidate)}
      >
        {team && <TeamName teamId={team.id} name={team.name} variant="caption" />}
        {isExternal && <Caption>{t('matches.externalReferee')}</Caption>}
      </CandidateRow>
    );
  }

  const saveLabel = joinDetails(
    t('common.save'),
    t('pickers.selectedCount', { count: selection.length }),
  );
  return (
    <Sheet
      title={title}
      isFullHeight
      onClose={isDirty ? () => confirmDiscard(onClose) : onClose}
      footer={<Button label={saveLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Stack style={styles.toolbar}>
        <SearchField
          label={t(allowsExternalNames ? 'matches.searchOrType' : 'matches.searchMembers')}
          value={searchText}
          onChange={changeSearchText}
        />
      </Stack>
      <SectionedList
        sections={sections}
        renderItem={renderCandidate}
        ListFooterComponent={
          <>
            {allowsExternalNames && typedName !== '' && (
              <Button
                variant="soft"
                size="small"
                icon="plus"
                label={t('matches.addExternalReferee', { name: typedName })}
                onPress={addTypedName}
              />
            )}
            <QueryContent query={query}>
              {({ items, hasMore }) =>
                (hasMore || items.length === 0) && (
                  <EmptyState
                    icon="magnify"
                    message={t(hasMore ? 'matches.moreMembers' : 'matches.noMembers')}
                  />
                )
              }
            </QueryContent>
          </>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
