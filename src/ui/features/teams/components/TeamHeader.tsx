import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFirstName, type TeamDetail, type TeamReference } from '@stickside/contract';
import { Inline, Stack, Typography } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import { HeroHeader, MenuButton, type MenuActions } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';
import { textStyles } from '@ui/shared/theme';

import { BellButton } from './BellButton';
import { HeaderPerformance } from './HeaderPerformance';
import { StarButton } from './StarButton';
import { TeamSettingsSheet } from './TeamSettingsSheet';
import { TeamShortcuts } from './TeamShortcuts';

/** "Fleur's team" when a child has a role, and "Your team" when only the user has one. */
function useFamilyText(familyRoles: TeamDetail['familyRoles']): string | undefined {
  const { t } = useTranslation();
  const { member } = useSession();
  if (!member || familyRoles.length === 0) return undefined;
  const names = member.children
    .filter(child => familyRoles.some(({ memberId }) => memberId === child.id))
    .map(child => getFirstName(child.name))
    .join(' & ');
  return names ? t('teams.childTeam', { names }) : t('common.teamMarkers.personal');
}

interface TeamHeaderProps {
  team: TeamReference;
  /** Undefined until a tab has loaded. */
  detail: TeamDetail | undefined;
}

export function TeamHeader({ team: { id: teamId, name }, detail }: TeamHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const familyText = useFamilyText(detail?.familyRoles ?? []);
  const [isEditingSettings, setIsEditingSettings] = useState(false);
  const team = { id: teamId, name };
  const menuActions: MenuActions = [
    detail?.canAddEvent && {
      label: t('teams.addEvent'),
      icon: 'party-popper',
      onPress: () => navigation.navigate('EventForm', { teamId }),
    },
    detail?.canAddPracticeMatch && {
      label: t(detail.canEdit ? 'teams.addMatch' : 'teams.addPracticeMatch'),
      icon: 'stick-and-ball',
      onPress: () => navigation.navigate('MatchForm', { teamId }),
    },
    detail?.canAddTraining && {
      label: t('teams.addTraining'),
      icon: 'traffic-cone',
      onPress: () => navigation.navigate('TrainingForm', { teamId }),
    },
    detail?.settings && {
      label: t('teams.settings'),
      icon: 'tune-variant',
      onPress: () => setIsEditingSettings(true),
    },
    detail?.canEdit && {
      label: t('teams.manage'),
      icon: 'cog-outline',
      onPress: () => navigation.navigate('AdminTeam', { team }),
    },
  ];
  return (
    <HeroHeader
      action={
        <Inline gap="xs">
          <BellButton team={team} isOnHero />
          <StarButton team={team} isOnHero />
          <MenuButton title={name} color="onHero" actions={menuActions} />
        </Inline>
      }
    >
      <Inline>
        <Stack gap="xs" style={styles.texts}>
          <View accessible role="heading">
            <TeamName teamId={teamId} name={name} variant="title" isOnHero />
          </View>
          <Typography color="onHeroMuted" style={styles.subtitle}>
            {joinDetails(detail?.category, familyText, detail?.isArchived && t('teams.archived'))}
          </Typography>
        </Stack>
        {detail?.performance && <HeaderPerformance {...detail.performance} />}
      </Inline>
      <TeamShortcuts team={team} />
      {isEditingSettings && detail?.settings && (
        <TeamSettingsSheet
          teamId={teamId}
          settings={detail.settings}
          onClose={() => setIsEditingSettings(false)}
        />
      )}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  // The line keeps its height while it loads, so the tabs do not move.
  subtitle: { minHeight: textStyles.body.lineHeight },
});
