import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isUpcoming, type MatchDetail, type MatchReferee } from '@stickside/contract';
import { activityTiles } from '@ui/shared/activities/list/ActivityCard';
import { IconTile } from '@ui/shared/components';
import { DutyRow } from '@ui/shared/duties/DutyRow';
import { useRootNavigation } from '@ui/shared/navigation';
import { useNow, useSession } from '@ui/shared/runtime';
import { getDutyLabel } from '@ui/shared/teams/memberLabels';
import { TeamName } from '@ui/shared/teams/TeamName';

import { useRefereeResponder } from '../../hooks/refereeQueries';

interface RefereeRowProps {
  match: MatchDetail;
  referee: MatchReferee;
  /** For the top of the screen: the title names the duty, and Decline and Accept are buttons. */
  isStandalone?: boolean;
}

export function RefereeRow({ match, referee, isStandalone }: RefereeRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { member } = useSession();
  const showsState = isUpcoming(match, useNow());
  const responder = useRefereeResponder(match, referee.id);
  const { id, name, team, state = 'assigned', canAccept, canDecline = false } = referee;
  const teamName = team && <TeamName teamId={team.id} name={team.name} variant="caption" />;
  const texts = isStandalone
    ? { title: getDutyLabel(t, { type: 'referee', memberId: id }, member) }
    : { title: name, subtitle: member?.id === id ? t('common.you') : teamName };
  return (
    <DutyRow
      {...texts}
      leading={<IconTile {...activityTiles.refereeing} />}
      duty={{ state, canDecline, canAccept: isStandalone && canAccept }}
      stateLabel={showsState ? t(`referees.states.${state}`) : undefined}
      startsAt={match.startsAt}
      responder={responder}
      menuActions={[
        canAccept && {
          label: t('dutyResponse.accept'),
          icon: 'check',
          onPress: () => responder.acceptDuty({ expectedStartsAt: match.startsAt }),
        },
      ]}
      hasChevron={canDecline && !isStandalone}
      onPress={() => navigation.navigate('PlayerProfile', { id, name })}
    />
  );
}
