import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canOpenSeasonAttendance, isInTeamAudience, type TeamReference } from '@stickside/contract';
import { Icon, Inline, Touchable, Typography } from '@ui/shared/components';
import type { MenuAction } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { usePrincipal, useSession } from '@ui/shared/runtime';
import { defineThemedStyles, radii, spacing, useHasLargeText } from '@ui/shared/theme';

/** With large text only the icon is drawn, so that the fixed header leaves space for the list. */
function Shortcut({ icon, label, onPress }: MenuAction): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.shortcut}>
      <Icon name={icon} size={20} color="onHero" />
      {!hasLargeText && (
        <Typography variant="label" color="onHero">
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

/**
 * Links to the team's private screens. They depend on the session's roles and not on the page's
 * response, so the tabs below them do not move when that arrives.
 */
export function TeamShortcuts({ team }: { team: TeamReference }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { club } = useSession();
  const principal = usePrincipal();
  if (!isInTeamAudience(principal, team.id)) return null;
  return (
    <Inline style={styles.row}>
      <Shortcut
        icon="clipboard-account-outline"
        label={t('duties.title')}
        onPress={() => navigation.navigate('Duties', { teamId: team.id })}
      />
      {canOpenSeasonAttendance(principal, team.id) && (
        <Shortcut
          icon="chart-box-outline"
          label={t('seasonAttendance.title')}
          onPress={() => navigation.navigate('SeasonAttendance', { team })}
        />
      )}
      {club.modules.chat && (
        <Shortcut
          icon="message-outline"
          label={t('messages.title')}
          onPress={() => navigation.navigate('Conversation', { teamId: team.id })}
        />
      )}
      <Shortcut
        icon="piggy-bank-outline"
        label={t('teams.pot')}
        onPress={() => navigation.navigate('Pot', { team })}
      />
    </Inline>
  );
}

const useStyles = defineThemedStyles(palette => ({
  row: { paddingTop: spacing.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: palette.heroSoft,
  },
}));
