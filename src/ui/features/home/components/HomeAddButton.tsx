import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPermittedTeams } from '@domain/activities/activityPlanning';
import { canPlanEvents, type CurrentMember } from '@stickside/contract';
import { AbsenceSheet } from '@ui/shared/absences/AbsenceSheet';
import { IconButton } from '@ui/shared/components';
import { MenuSheet } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';

/** Opens the absence form. A member who can plan events gets a menu first. */
export function HomeAddButton({ member }: { member: CurrentMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [sheet, setSheet] = useState<'menu' | 'absence'>();
  const canPlanTeamEvents = listPermittedTeams(member, canPlanEvents).length > 0;
  const hasMenu = canPlanTeamEvents || member.isAdmin;
  const closeSheet = (): void => setSheet(undefined);
  return (
    <>
      <IconButton
        icon="plus"
        label={t(hasMenu ? 'home.add' : 'absences.add')}
        onPress={() => setSheet(hasMenu ? 'menu' : 'absence')}
      />
      {sheet === 'menu' && (
        <MenuSheet
          title={t('home.add')}
          onClose={closeSheet}
          actions={[
            {
              icon: 'bag-suitcase-outline',
              label: t('absences.add'),
              onPress: () => setSheet('absence'),
            },
            canPlanTeamEvents && {
              icon: 'calendar-plus',
              label: t('teams.addEvent'),
              onPress: () => navigation.navigate('EventForm', {}),
            },
            member.isAdmin && {
              icon: 'party-popper',
              label: t('events.club.add'),
              onPress: () => navigation.navigate('EventForm', { teamId: null }),
            },
          ]}
        />
      )}
      {sheet === 'absence' && <AbsenceSheet member={member} onClose={closeSheet} />}
    </>
  );
}
