import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { matchesSearch, type TaskCandidate } from '@stickside/contract';
import { Avatar, Caption, OptionRow, RowGroup, SearchField, Section } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import { getParentLabel } from '@ui/shared/teams/memberLabels';

import { CandidateRow } from '../CandidateRow';

const minSearchableCount = 9;

interface AssigneeListProps {
  /** In the server's order: fewest tasks first. */
  candidates: readonly TaskCandidate[];
  selectedId: string | null;
  onSelect: (memberId: string | null) => void;
}

export function AssigneeList({ candidates, selectedId, onSelect }: AssigneeListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingCandidates = candidates.filter(({ name, childNames }) =>
    [name, ...childNames].some(text => matchesSearch(text, searchText)),
  );
  return (
    <Section title={t('matches.tasks.who')} detail={t('matches.tasks.fewestFirst')}>
      {candidates.length >= minSearchableCount && (
        <SearchField
          label={t('matches.tasks.search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <RowGroup>
        <OptionRow
          role="radio"
          leading={<Avatar name="?" />}
          title={t('matches.tasks.nobody')}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
        {matchingCandidates.map(candidate => (
          <CandidateRow
            key={candidate.id}
            role="radio"
            candidate={candidate}
            isSelected={candidate.id === selectedId}
            onPress={() => onSelect(candidate.id)}
          >
            <Caption style={styles.caption}>
              {joinDetails(
                getParentLabel(t, candidate.childNames),
                t('matches.tasks.taskCount', { count: candidate.taskCount }),
              )}
            </Caption>
          </CandidateRow>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
