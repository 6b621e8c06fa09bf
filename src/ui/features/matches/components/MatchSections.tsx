import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendanceSection, SpectatorSection } from '@ui/shared/activities/detail';
import { Button, IconTile, ListRow, RowGroup } from '@ui/shared/components';
import { TabSection } from '@ui/shared/layout';
import { useNow } from '@ui/shared/runtime';
import { TaskRow } from '@ui/shared/tasks/TaskRow';
import { TaskSection } from '@ui/shared/tasks/TaskSection';

import type { MatchSectionProps } from '../hooks/useMatchActions';
import { CodeSections } from './CodeSections';
import { ComparisonSection } from './ComparisonSection';
import { InfoSection } from './InfoSection';
import { RefereeRow } from './referees/RefereeRow';
import { RefereeSection } from './referees/RefereeSection';
import { SquadBanner } from './SquadBanner';
import { SubstituteSection } from './SubstituteSection';

export const matchTabNames = ['info', 'referees', 'attendance', 'tasks'] as const;

/** The body of the match screen. Each section hides itself from a user who may not read it. */
export function MatchSections(sectionProps: MatchSectionProps): ReactNode {
  const { t } = useTranslation();
  const { match, actions } = sectionProps;
  const hasStarted = Date.parse(match.startsAt) <= useNow().getTime();
  const { team, opponentTeamId, opponent } = match;
  return (
    <>
      {hasStarted && match.status === 'scheduled' && actions.score && <Button {...actions.score} />}
      {/* A duty that awaits the user's answer is repeated here, above the long attendance list. */}
      <RowGroup>
        {match.refereeMembers?.map(
          referee =>
            referee.canAccept && (
              <RefereeRow key={referee.id} match={match} referee={referee} isStandalone />
            ),
        )}
        {match.tasks?.map(
          task => task.canAccept && <TaskRow key={task.id} activity={match} task={task} />,
        )}
      </RowGroup>
      <InfoSection {...sectionProps} />
      <ComparisonSection match={match} />
      <TabSection tab="referees">
        <RefereeSection {...sectionProps} />
      </TabSection>
      <TabSection tab="attendance">
        <AttendanceSection activity={match} banner={<SquadBanner {...sectionProps} />}>
          {actions.substitutes && (
            <ListRow
              leading={<IconTile icon={actions.substitutes.icon} size="small" />}
              title={actions.substitutes.label}
              onPress={actions.substitutes.onPress}
            />
          )}
        </AttendanceSection>
      </TabSection>
      {!match.participants && <SubstituteSection {...sectionProps} />}
      <TabSection tab="tasks">
        <TaskSection activity={match} />
      </TabSection>
      {match.sides.length === 0 && team && (
        <SpectatorSection
          teams={opponentTeamId ? [team, { id: opponentTeamId, name: opponent }] : [team]}
          guestMessage={t('matches.privateForGuest')}
          memberMessage={t('matches.privateForMember')}
        />
      )}
      <CodeSections {...sectionProps} />
    </>
  );
}
