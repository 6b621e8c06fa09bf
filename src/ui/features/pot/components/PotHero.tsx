import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Pot, TeamReference } from '@stickside/contract';
import { Stack, Typography } from '@ui/shared/components';
import { TeamName } from '@ui/shared/teams/TeamName';

import { usePotFormatters } from '../hooks/usePotFormatters';

export function PotHero({ team, pot }: { team: TeamReference; pot: Pot | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatOwnBalance } = usePotFormatters();
  return (
    <Stack gap="xs" style={styles.hero}>
      <TeamName teamId={team.id} name={team.name} isOnHero />
      <Typography variant="display" color="onHero">
        {pot ? formatAmount(pot.balanceCents) : '€ –'}
      </Typography>
      <Typography color="onHeroMuted" align="center">
        {formatOwnBalance(pot?.ownBalanceCents ?? null) ?? t('pot.teamBalance')}
      </Typography>
    </Stack>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center' } });
