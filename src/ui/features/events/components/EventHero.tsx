import type { ReactNode } from 'react';

import type { ActivitySummary } from '@stickside/contract';
import { HeroTeamLink, HeroTimeRange } from '@ui/shared/activities/detail';
import { Inline, Typography } from '@ui/shared/components';

export function EventHero({ event }: { event: ActivitySummary }): ReactNode {
  return (
    <>
      <Typography role="heading" variant="title" color="onHero">
        {event.title}
      </Typography>
      <Inline wraps>
        {event.team && <HeroTeamLink team={event.team} />}
        <HeroTimeRange range={event} />
      </Inline>
    </>
  );
}
