import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivitySummary } from '@stickside/contract';

import { Inline, Typography } from '../../components';
import { TeamName } from '../../teams/TeamName';

/** The lines that name an activity in a list. */
export function ActivityTitle({ activity }: { activity: ActivitySummary }): ReactNode {
  const { t } = useTranslation();
  const { fixture, team, title } = activity;
  if (fixture) {
    return (
      <>
        <TeamName {...fixture.home} />
        <TeamName {...fixture.away} />
      </>
    );
  }
  const teamName = team && <TeamName teamId={team.id} name={team.name} />;
  if (activity.itemType === 'training') {
    return (
      <Inline gap="xs" wraps>
        <Typography>{t('activities.types.training')}</Typography>
        {teamName}
      </Inline>
    );
  }
  return (
    <>
      <Typography numberOfLines={2}>{title}</Typography>
      {teamName ?? <Typography weight="semiBold">{t('events.club.label')}</Typography>}
    </>
  );
}
