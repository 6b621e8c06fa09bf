import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isSameReferee, type SlotReferee } from '@domain/matches/refereeSlots';
import { groupBy, isUpcoming, type MatchCandidate, type PlannedMatch } from '@stickside/contract';
import { Caption, SearchField, Stack } from '@ui/shared/components';
import { CandidateRow } from '@ui/shared/duties/CandidateRow';
import { SectionedList, Sheet } from '@ui/shared/layout';
import { useDebouncedSearch } from '@ui/shared/pickers';
import { useNow } from '@ui/shared/runtime';
import { spacing } from '@ui/shared/theme';

import { useMatchCandidatesQuery } from '../../hooks/matchQueries';
import { CandidateDetails } from '../CandidateDetails';
import { CandidateListFooter } from '../CandidateListFooter';

interface RefereePickerSheetProps {
  title: string;
  match: PlannedMatch;
  /** The match's referees, who are not offered. */
  referees: SlotReferee[];
  onSelect: (referee: SlotReferee) => void;
  onClose: () => void;
}

function getGroup({ turnCount, clash, hasDeclined }: MatchCandidate): 'free' | 'others' {
  return turnCount === undefined || clash || hasDeclined ? 'others' : 'free';
}

/** Picks the referee for one slot, with one tap. */
export function RefereePickerSheet({
  match,
  referees,
  onSelect,
  ...sheetProps
}: RefereePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const isNotified = isUpcoming(match, useNow());
  const [searchText, setSearchText] = useState('');
  const query = useMatchCandidatesQuery(match.id, { search: useDebouncedSearch(searchText) });
  const candidates = (query.data?.items ?? []).filter(
    candidate => !referees.some(referee => isSameReferee(referee, candidate)),
  );
  const candidatesByGroup = groupBy(candidates, getGroup);
  const typedName = searchText.trim();

  function renderCandidate(candidate: MatchCandidate): ReactNode {
    return (
      <CandidateRow
        role="radio"
        candidate={candidate}
        isSelected={false}
        onPress={() => onSelect(candidate)}
      >
        <CandidateDetails candidate={candidate} />
      </CandidateRow>
    );
  }

  return (
    <Sheet {...sheetProps} isFullHeight>
      <Stack style={styles.toolbar}>
        {isNotified && <Caption>{t('referees.picker.hint')}</Caption>}
        <SearchField
          label={t('matches.searchOrType')}
          value={searchText}
          onChange={setSearchText}
        />
      </Stack>
      <SectionedList
        sections={(['free', 'others'] as const).map(key => ({
          key,
          title: t(`referees.picker.${key}`),
          detail: key === 'free' ? t('referees.picker.fewestFirst') : undefined,
          items: candidatesByGroup.get(key) ?? [],
        }))}
        renderItem={renderCandidate}
        ListFooterComponent={
          <CandidateListFooter
            query={query}
            emptyMessage={t('matches.noMembers')}
            typedName={typedName}
            onAddName={() => onSelect({ name: typedName })}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
