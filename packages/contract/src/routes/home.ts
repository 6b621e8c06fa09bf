import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createListSchema, idSchema, instantSchema } from '../core/fields';
import { agendaItemSchema } from '../models/activity';
import { clubSchema } from '../models/club';
import { currentMemberSchema } from '../models/member';
import { maxFavouriteTeamCount } from '../models/team';

/** The agenda runs from today up to and including today plus this many days. */
export const agendaDayCount = 60;

const commaSeparatedTeamIdsSchema = z
  .string()
  .transform(text => text.split(',').filter(Boolean))
  .pipe(z.array(idSchema).max(maxFavouriteTeamCount));

export const homeRoutes = {
  getHome: defineRoute({
    method: 'GET',
    path: '/home',
    summary: 'Read the agenda of the caller, their children and the favourite teams in `teamIds`',
    access: 'club',
    query: z.object({
      teamIds: commaSeparatedTeamIdsSchema.optional(),
      /** The start of today on the device. Defaults to the start of today in the club's zone. */
      from: instantSchema.optional(),
    }),
    response: createListSchema(agendaItemSchema).extend({
      club: clubSchema,
      /** Null for a guest. */
      member: currentMemberSchema.nullable(),
      /** Those of `teamIds` that are deleted or archived. */
      unknownTeamIds: z.array(idSchema),
    }),
  }),
};
