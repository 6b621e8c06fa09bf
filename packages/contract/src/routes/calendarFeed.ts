import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';

/** Relative to the server's origin. Its query string is a credential. */
const feedUrlSchema = z.string();

export const calendarFeedRoutes = {
  getCalendarFeed: defineRoute({
    method: 'GET',
    path: '/me/calendar-feed',
    summary: "Read the member's iCalendar address, which is null while they have none",
    access: 'member',
    response: z.object({ url: feedUrlSchema.nullable() }),
  }),
  createCalendarFeed: defineRoute({
    method: 'POST',
    path: '/me/calendar-feed',
    summary: "Create the member's iCalendar address, or return the existing one",
    access: 'member',
    response: z.object({ url: feedUrlSchema }),
  }),
  revokeCalendarFeed: defineRoute({
    method: 'DELETE',
    path: '/me/calendar-feed',
    summary: "End the member's iCalendar address",
    access: 'member',
  }),
  downloadCalendarFeed: defineRoute({
    method: 'GET',
    path: '/calendar.ics',
    summary: "Read a member's agenda from their iCalendar address",
    access: 'public',
    query: z.object({ token: z.string().max(200) }),
    responseMediaType: 'text/calendar; charset=utf-8',
  }),
};
