import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRosterGroup, type RouteOutput } from '@stickside/contract';
import { ListRow, RowGroup } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { spacing } from '@ui/shared/theme';

import { TeamSettingsSheet } from './TeamSettingsSheet';

/** The staff's controls above the list of players. */
export function SquadSettings({
  team: { id, settings },
  items,
}: RouteOutput<'getTeamPlayers'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [isEditing, setIsEditing] = useState(false);
  if (!settings || !items.some(({ roles }) => getRosterGroup(roles) === 'player')) return null;
  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          icon="tshirt-crew-outline"
          title={t('squad.editPlayers')}
          onPress={() => navigation.navigate('PlayersForm', { teamId: id })}
        />
        <ListRow
          icon="account-group-outline"
          title={t('squad.requiredPlayerCount')}
          trailing={String(settings.requiredPlayerCount ?? t('squad.notSet'))}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && (
        <TeamSettingsSheet teamId={id} settings={settings} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.md } });
