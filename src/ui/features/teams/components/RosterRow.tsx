import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getRosterGroup, playerRoles, type TeamMember } from '@stickside/contract';
import {
  Avatar,
  Caption,
  Inline,
  ListRow,
  PersonRow,
  Stack,
  Tag,
  Typography,
} from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { formatRoles } from '@ui/shared/teams/memberLabels';
import { useHasLargeText } from '@ui/shared/theme';

/** In a narrower window, a tag beside the name would break it inside a word. */
const minWidthForTrailingTags = 360;

function PlayerTags({ player: { roles, isKeeper } }: { player: TeamMember }): ReactNode {
  const { t } = useTranslation();
  const isCaptain = roles.includes('captain');
  if (!isCaptain && !isKeeper) return <Caption>{t('common.roles.player')}</Caption>;
  return (
    <>
      {isCaptain && <Tag tone="duty" label={t('common.roles.captain')} />}
      {isKeeper && <Tag tone="training" label={t('squad.keeper')} />}
    </>
  );
}

interface RosterRowProps {
  member: TeamMember;
  /** Whether any player of the team has a shirt number. */
  hasNumberColumn: boolean;
}

export function RosterRow({ member, hasNumberColumn }: RosterRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasLargeText = useHasLargeText();
  const hasTrailingTags = useWindowDimensions().width >= minWidthForTrailingTags && !hasLargeText;
  const { id, name, photoUrl, roles, shirtNumber } = member;
  const openProfile = (): void => navigation.navigate('PlayerProfile', { id, name });
  if (getRosterGroup(roles) !== 'player') {
    return <PersonRow person={member} subtitle={formatRoles(t, roles)} onPress={openProfile} />;
  }

  const otherRoles = roles.filter(role => !playerRoles.includes(role));
  const tags = <PlayerTags player={member} />;
  return (
    <ListRow
      leading={
        <Inline>
          {hasNumberColumn && (
            <Typography
              weight="semiBold"
              color="textMuted"
              align="right"
              style={hasLargeText ? styles.wideNumber : styles.number}
            >
              {shirtNumber}
            </Typography>
          )}
          <Avatar name={name} photoUrl={photoUrl} />
        </Inline>
      }
      title={name}
      subtitle={
        <Inline gap="xs" wraps>
          {!hasTrailingTags && tags}
          {otherRoles.length > 0 && <Caption>{formatRoles(t, otherRoles)}</Caption>}
        </Inline>
      }
      trailing={
        hasTrailingTags && (
          <Stack gap="xs" style={styles.tags}>
            {tags}
          </Stack>
        )
      }
      onPress={openProfile}
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 20 },
  wideNumber: { minWidth: 36 },
  tags: { alignItems: 'flex-end' },
});
