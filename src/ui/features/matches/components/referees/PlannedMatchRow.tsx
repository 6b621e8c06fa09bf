import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLocationLabel } from '@domain/locations/locationTrees';
import { countOpenSlots } from '@domain/matches/refereeSlots';
import type { PlannedMatch } from '@stickside/contract';
import { useOpenActivity } from '@ui/shared/activities/list/useOpenActivity';
import { Caption, IconButton, Inline, Stack, Touchable, Typography } from '@ui/shared/components';
import { DeclineNotes } from '@ui/shared/duties/DeclineNotes';
import { useClashLabel } from '@ui/shared/duties/useDutyConfirmation';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { TeamName } from '@ui/shared/teams/TeamName';
import { spacing } from '@ui/shared/theme';

import { RefereeSlots } from './RefereeSlots';
import { RequiredCountSheet } from './RequiredCountSheet';

/** A match in the planner: its heading, its slots, and its referees' clashes and declines. */
export function PlannedMatchRow({ match }: { match: PlannedMatch }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const openActivity = useOpenActivity();
  const getClashLabel = useClashLabel();
  const [isEditingCount, setIsEditingCount] = useState(false);
  const editCount = (): void => setIsEditingCount(true);
  const { team, isTimeKnown } = match;
  const time = isTimeKnown && formatTime(match.startsAt);
  const title = joinDetails(time, team?.name);
  return (
    <View>
      <View style={styles.header}>
        <Touchable onPress={() => openActivity(match)} style={styles.link}>
          <Inline wraps style={styles.title}>
            {time ? <Typography weight="semiBold">{time}</Typography> : null}
            {team && <TeamName teamId={team.id} name={team.name} />}
          </Inline>
          <Caption align="right" style={styles.location}>
            {isTimeKnown ? getLocationLabel(match) : t('activities.timeUnknown')}
          </Caption>
        </Touchable>
        <IconButton
          icon="dots-horizontal"
          color="textMuted"
          label={`${title}: ${t('referees.requiredCountTitle')}`}
          onPress={editCount}
        />
      </View>
      <Stack style={styles.body}>
        <RefereeSlots match={match} title={title} onPressUnused={editCount} />
        {match.refereeMembers.map(
          ({ id, name, clash }) =>
            clash && <Caption key={id} color="duty">{`${name}: ${getClashLabel(clash)}`}</Caption>,
        )}
        {countOpenSlots(match) > 0 && <DeclineNotes declines={match.refereeDeclines} />}
      </Stack>
      {isEditingCount && (
        <RequiredCountSheet match={match} onClose={() => setIsEditingCount(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: spacing.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, rowGap: 0 },
  location: { maxWidth: '40%' },
  body: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
