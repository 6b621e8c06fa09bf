import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { matchesSearch, type TaskCandidate } from '@stickside/contract';

import {
  Avatar,
  Caption,
  IconTile,
  OptionRow,
  RowGroup,
  SearchField,
  Section,
  Tag,
} from '../components';
import { CandidateRow } from '../duties/CandidateRow';
import { joinDetails } from '../i18n';
import { getParentLabel } from '../teams/memberLabels';

const minSearchableCount = 9;

export interface TaskRecipient {
  assigneeId: string | null;
  isOpenToVolunteers: boolean;
}

interface AssigneeListProps {
  /** In the server's order. */
  candidates: readonly TaskCandidate[];
  canAskTeam: boolean;
  recipient: TaskRecipient;
  onSelect: (recipient: TaskRecipient) => void;
}

export function AssigneeList({
  candidates,
  canAskTeam,
  recipient: { assigneeId, isOpenToVolunteers },
  onSelect,
}: AssigneeListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingCandidates = candidates.filter(({ name, childNames }) =>
    [name, ...childNames].some(text => matchesSearch(text, searchText)),
  );
  return (
    <Section title={t('tasks.who')} detail={t('tasks.fewestFirst')}>
      {candidates.length >= minSearchableCount && (
        <SearchField label={t('tasks.search')} value={searchText} onChange={setSearchText} />
      )}
      <RowGroup>
        <OptionRow
          role="radio"
          leading={<Avatar name="?" />}
          title={t('tasks.nobody')}
          isSelected={assigneeId === null && !isOpenToVolunteers}
          onPress={() => onSelect({ assigneeId: null, isOpenToVolunteers: false })}
        />
        {canAskTeam && (
          <OptionRow
            role="radio"
            leading={<IconTile icon="hand-wave" size="small" />}
            title={t('tasks.firstVolunteer')}
            subtitle={t('tasks.firstVolunteerHint')}
            isSelected={isOpenToVolunteers}
            onPress={() => onSelect({ assigneeId: null, isOpenToVolunteers: true })}
          />
        )}
        {matchingCandidates.map(candidate => (
          <CandidateRow
            key={candidate.id}
            role="radio"
            candidate={candidate}
            isSelected={candidate.id === assigneeId}
            onPress={() => onSelect({ assigneeId: candidate.id, isOpenToVolunteers: false })}
          >
            <Caption style={styles.caption}>
              {joinDetails(
                getParentLabel(t, candidate.childNames),
                t('tasks.taskCount', { count: candidate.taskCount }),
              )}
            </Caption>
            {candidate.hasDeclined && <Tag tone="danger" label={t('tasks.hasDeclined')} />}
          </CandidateRow>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
