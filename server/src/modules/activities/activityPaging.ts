import { nilUuid } from '@stickside/contract';

import { parseCursor, type PageCursor } from '../../db/paging';
import type { ActivityRecord } from './activityRecord';

/** Parses `cursor`. The first page has none, and begins at `firstInstant`. */
export function parseStartCursor(cursor: string | undefined, firstInstant: Date): PageCursor {
  return parseCursor(cursor) ?? { instant: firstInstant, id: nilUuid };
}

export function getActivityCursor({ startsAt, id }: ActivityRecord): PageCursor {
  return { instant: startsAt, id };
}
