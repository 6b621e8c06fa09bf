import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createListSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  webUrlSchema,
} from '../core/fields';
import { clubModulesSchema, clubSchema } from '../models/club';
import { addressSchema, locationTreeSchema } from './locations';
import { sponsorSchema } from './sponsors';
import { shortNameSchema } from './teams';

const youTubeVideoPatterns = [
  /^([\w-]{11})$/,
  /^(?:https?:\/\/)?youtu\.be\/([\w-]{11})(?:[/?#&]|$)/i,
  /^(?:https?:\/\/)?(?:\w+\.)?youtube\.com\/watch\/?\?(?:[^#]*&)?v=([\w-]{11})(?:[#&]|$)/i,
  /^(?:https?:\/\/)?(?:\w+\.)?youtube(?:-nocookie)?\.com\/(?:embed|shorts|live|v)\/([\w-]{11})(?:[/?#]|$)/i,
];

function findYouTubeVideoId(linkOrId: string): string | undefined {
  return youTubeVideoPatterns.map(pattern => pattern.exec(linkOrId)?.[1]).find(Boolean);
}

const youTubeVideoSchema = createTextSchema(2000)
  .transform(findYouTubeVideoId)
  .pipe(z.string('invalidVideo'));

export const clubBodySchema = z
  .object({
    name: nameSchema,
    shortName: shortNameSchema,
    address: addressSchema,
    logoFileId: idSchema.nullable(),
    /** An IANA name, such as `Europe/Amsterdam`. */
    timeZone: createTextSchema(64),
    privacyPolicyUrl: allowBlank(webUrlSchema),
    modules: clubModulesSchema.partial(),
    /** A new value must use `https`. */
    foodOrderingUrl: allowBlank(webUrlSchema),
    /** A YouTube link or video id; the id is stored. */
    foodVideoId: allowBlank(youTubeVideoSchema),
  })
  .partial();
export type ClubChanges = z.output<typeof clubBodySchema>;

/** A release build loads no `http` page. `savedUrl` is exempt, so that it does not block other edits. */
export function isOrderingUrlAllowed(
  url: string | null | undefined,
  savedUrl?: string | null,
): boolean {
  return !url || url === savedUrl || url.startsWith('https://');
}

const clubSettingsSchema = clubSchema.extend({
  logoFileId: idSchema.nullable(),
  foodOrderingUrl: z.string().nullable(),
  foodVideoId: z.string().nullable(),
});
export type ClubSettings = z.infer<typeof clubSettingsSchema>;

export const clubRoutes = {
  listClubs: defineRoute({
    method: 'GET',
    path: '/clubs',
    summary: 'List the clubs on this server',
    access: 'public',
    response: createListSchema(clubSchema),
  }),
  getClub: defineRoute({
    method: 'GET',
    path: '/clubs/:id',
    summary: 'Read a club',
    access: 'public',
    params: idParamsSchema,
    response: clubSchema,
  }),
  getClubInfo: defineRoute({
    method: 'GET',
    path: '/club-info',
    summary: "Read the caller's club with its locations and sponsors",
    access: 'club',
    response: z.object({
      club: clubSchema,
      locations: z.array(locationTreeSchema),
      sponsors: z.array(sponsorSchema),
    }),
  }),
  getClubSettings: defineRoute({
    method: 'GET',
    path: '/clubs/:id/settings',
    summary: "Read a club's editable settings, and the time zones to choose from",
    access: 'admin',
    params: idParamsSchema,
    response: clubSettingsSchema.extend({ timeZones: z.array(z.string()) }),
  }),
  updateClub: defineRoute({
    method: 'PATCH',
    path: '/clubs/:id',
    summary: "Edit a club's settings",
    access: 'admin',
    params: idParamsSchema,
    body: clubBodySchema,
    response: clubSettingsSchema,
  }),
};
