import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countOpenSlots } from '@domain/matches/refereeSlots';
import { isUpcoming, refereeSlotCount, type MatchDetail } from '@stickside/contract';
import { activityTiles } from '@ui/shared/activities/list/ActivityCard';
import { IconButton, IconTile, ListRow, RowSection } from '@ui/shared/components';
import { DeclineNotes } from '@ui/shared/duties/DeclineNotes';
import { useNow } from '@ui/shared/runtime';

import type { MatchSectionProps } from '../../hooks/useMatchActions';
import { RefereeRow } from './RefereeRow';
import { RequiredCountSheet } from './RequiredCountSheet';

function hasRequirementRow(match: MatchDetail): boolean {
  const { requiredRefereeCount, refereeDeclines = [], canSetReferees } = match;
  if (requiredRefereeCount === undefined) return refereeDeclines.length > 0;
  if (requiredRefereeCount === 0 || countOpenSlots(match) > 0) return true;
  return canSetReferees && requiredRefereeCount < refereeSlotCount;
}

/** Says how many referees a home match lacks or requires, and who declined. */
function RequirementRow({ match, actions }: MatchSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { requiredRefereeCount: count } = match;
  const openSlotCount = countOpenSlots(match);
  const editCount = match.canSetReferees ? () => setIsEditing(true) : undefined;
  const tile = <IconTile icon="whistle-outline" tone="neutral" />;
  const declines = <DeclineNotes declines={match.refereeDeclines} />;
  if (count === undefined) return <ListRow leading={tile} title={declines} />;
  return (
    <>
      {openSlotCount > 0 ? (
        <ListRow
          leading={tile}
          title={t('referees.openSlots', { count: openSlotCount })}
          subtitle={declines}
          onPress={actions.referees?.onPress}
          action={
            editCount && (
              <IconButton
                icon="dots-horizontal"
                color="textMuted"
                label={t('referees.requiredCountTitle')}
                onPress={editCount}
              />
            )
          }
        />
      ) : (
        <ListRow
          leading={tile}
          title={t('referees.requiredCount', { count })}
          onPress={editCount}
        />
      )}
      {isEditing && <RequiredCountSheet match={match} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function RefereeSection({ match, actions }: MatchSectionProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { refereeMembers, referees = [] } = match;
  if (!refereeMembers) return null;
  const rows = [
    ...refereeMembers.map(referee => (
      <RefereeRow key={referee.id} match={match} referee={referee} />
    )),
    ...referees.map((name, index) => (
      <ListRow key={index} leading={<IconTile {...activityTiles.refereeing} />} title={name} />
    )),
  ];
  const isAdditive = rows.length === 0;
  if (isUpcoming(match, now) && hasRequirementRow(match)) {
    rows.push(<RequirementRow key="requirement" match={match} actions={actions} />);
  }
  if (rows.length === 0 && match.status !== 'scheduled') return null;
  return (
    <RowSection
      title={t('matches.referees')}
      rows={rows}
      emptyIcon="whistle-outline"
      emptyMessage={t('matches.noReferees')}
      action={actions.referees && { ...actions.referees, isAdditive }}
    />
  );
}
