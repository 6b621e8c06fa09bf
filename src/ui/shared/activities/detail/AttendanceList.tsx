import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getGroupName,
  groupParticipants,
  type AttendanceGroup,
} from '@domain/activities/attendanceGroups';
import type { ActivityDetail, AttendanceState, Participant } from '@stickside/contract';

import { PersonRow, RowGroup, Typography } from '../../components';
import { joinDetails } from '../../i18n';
import { NoPlayersState } from '../../teams/NoPlayersState';
import { defineThemedStyles, spacing } from '../../theme';
import { AttendanceSummary } from './AttendanceSummary';
import { MarkRestButton } from './MarkRestButton';
import { ParticipantRow } from './ParticipantRow';

interface AttendanceListProps {
  activity: ActivityDetail;
  participants: Participant[];
  children: ReactNode;
}

function isAnswerGroup(name: AttendanceGroup['name']): name is AttendanceState {
  return name !== 'staff' && name !== 'added';
}

/** Groups `participants` by their answers at mount. A later answer updates its row without moving it. */
export function AttendanceList({
  activity,
  participants,
  children,
}: AttendanceListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [snapshot] = useState(participants);
  const groups = groupParticipants(snapshot, participants);

  function renderRow({ memberId, name, photoUrl }: Participant): ReactNode {
    const participant = participants.find(candidate => candidate.memberId === memberId);
    return participant ? (
      <ParticipantRow key={memberId} activity={activity} participant={participant} />
    ) : (
      <PersonRow key={memberId} person={{ name, photoUrl }} subtitle={t('attendance.removed')} />
    );
  }

  function renderGroup(group: AttendanceGroup): ReactNode[] {
    const { name } = group;
    const currentMembers = participants.filter(participant => getGroupName(participant) === name);
    return [
      <Typography key={name} role="heading" variant="label" color="textMuted" style={styles.header}>
        {isAnswerGroup(name)
          ? joinDetails(t(`attendance.states.${name}`), String(currentMembers.length))
          : t(`attendance.groups.${name}`)}
      </Typography>,
      ...group.participants.map(renderRow),
      name === 'unknown' && activity.canAnswerForAll && (
        <MarkRestButton key="markRest" activity={activity} unanswered={currentMembers} />
      ),
    ];
  }

  return (
    <RowGroup>
      {participants.some(({ group }) => group !== 'staff')
        ? activity.attendanceCounts && <AttendanceSummary counts={activity.attendanceCounts} />
        : activity.team && <NoPlayersState team={activity.team} />}
      {groups.filter(({ name }) => isAnswerGroup(name)).flatMap(renderGroup)}
      {children}
      {groups.filter(({ name }) => !isAnswerGroup(name)).flatMap(renderGroup)}
    </RowGroup>
  );
}

const useStyles = defineThemedStyles(palette => ({
  header: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: palette.subtle,
  },
}));
