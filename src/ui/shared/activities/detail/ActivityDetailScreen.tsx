import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isNonRetryableError } from '@data/api/ApiError';
import type { ActivityDetail } from '@stickside/contract';

import { useAnsweredActivity } from '../../attendance/useAttendance';
import type { Choice } from '../../components';
import { DetailScreen, type MenuActions } from '../../layout';
import { LocalTimeNote } from '../LocalTimeNote';
import { ActivityMenu } from './ActivityMenu';
import { CancelledBanner } from './CancelledBanner';
import { FamilyAnswers } from './FamilyAnswers';
import { ShareButton } from './ShareButton';
import { GroupingVersionContext, useRegrouping } from './useRegrouping';

interface ActivityContentProps<Activity> {
  activity: Activity;
  /** Receives the activity with its pending answers applied. */
  children: (activity: Activity) => ReactNode;
}

function ActivityContent<Activity extends ActivityDetail>({
  activity,
  children,
}: ActivityContentProps<Activity>): ReactNode {
  const answeredActivity = useAnsweredActivity(activity);
  return (
    <>
      {activity.isTimeKnown && <LocalTimeNote times={activity} />}
      {activity.status === 'cancelled' && <CancelledBanner activity={activity} />}
      <FamilyAnswers activity={answeredActivity} />
      {children(answeredActivity)}
    </>
  );
}

interface ActivityDetailScreenProps<Activity> extends Pick<
  ActivityContentProps<Activity>,
  'children'
> {
  title: string;
  scrolledTitle?: ReactNode;
  hero: ReactNode;
  tabs?: readonly Choice<string>[];
  query: UseQueryResult<Activity>;
  /** Listed before Edit, Cancel, Restore and Delete, which every activity has. */
  menuActions?: MenuActions;
}

/** The frame of a match, training or event: its menu, cancelled banner and the family's answers. */
export function ActivityDetailScreen<Activity extends ActivityDetail>({
  menuActions = [],
  children,
  ...screenProps
}: ActivityDetailScreenProps<Activity>): ReactNode {
  const { query, title } = screenProps;
  const { groupingVersion, ...regroupingHandlers } = useRegrouping(query.dataUpdatedAt);
  return (
    <DetailScreen
      {...screenProps}
      {...regroupingHandlers}
      action={
        query.data &&
        !isNonRetryableError(query.error) && (
          <>
            {query.data.itemType !== 'training' && <ShareButton activity={query.data} />}
            <ActivityMenu activity={query.data} title={title} actions={menuActions} />
          </>
        )
      }
    >
      {activity => (
        <GroupingVersionContext value={groupingVersion}>
          <ActivityContent activity={activity}>{children}</ActivityContent>
        </GroupingVersionContext>
      )}
    </DetailScreen>
  );
}
