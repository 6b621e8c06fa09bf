import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MemberProfile } from '@stickside/contract';
import { Inline, Typography } from '@ui/shared/components';
import { TeamName } from '@ui/shared/teams/TeamName';

/** A line in the profile's header for each team in which the member has a shirt number. */
export function ShirtNumbers({ teams }: Pick<MemberProfile, 'teams'>): ReactNode {
  const { t } = useTranslation();
  return teams.map(
    ({ id, name, shirtNumber }) =>
      shirtNumber !== undefined && (
        <Inline key={id} accessible wraps style={styles.line}>
          <TeamName teamId={id} name={name} isOnHero />
          <Typography color="onHeroMuted">{t('squad.shirtNumber', { shirtNumber })}</Typography>
        </Inline>
      ),
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'stretch', justifyContent: 'center' } });
