import type { ActivitySummary } from '@stickside/contract';

import { detailScreenNames, useRootNavigation } from '../../navigation';
import { usePrefetchDetail } from '../activityQueries';

/** Returns a function that opens an activity's detail, with its header filled from `summary`. */
export function useOpenActivity(): (summary: ActivitySummary) => void {
  const prefetchDetail = usePrefetchDetail();
  const navigation = useRootNavigation();
  return summary => {
    const { id, itemType } = summary;
    // The request starts now rather than after the screen's first render.
    prefetchDetail(summary);
    navigation.navigate(detailScreenNames[itemType], { id, summary });
  };
}
