import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createListSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
} from '../core/fields';

export const addressSchema = allowBlank(createTextSchema(200));

/** `lat` and `lng` are set or cleared together. */
export const locationBodySchema = z.object({
  name: nameSchema,
  address: addressSchema.optional(),
  lat: z.number().min(-90).max(90).nullable().optional(),
  lng: z.number().min(-180).max(180).nullable().optional(),
  /** A top-level location, of which this one becomes a sub-location. */
  parentId: idSchema.nullable().optional(),
  /** Public also while no public activity uses it. Only admins publish, and do so by default. */
  isPublished: z.boolean().optional(),
});

const locationSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  parentId: idSchema.nullable(),
  /** The team that owns the location. Nobody outside that team receives it. */
  teamId: idSchema.nullable().optional(),
  isPublished: z.boolean().optional(),
  /** Whether guests see it: it is published, or a public activity uses it. */
  isPublic: z.boolean().optional(),
  canEdit: z.boolean().optional(),
});
export type ClubLocation = z.infer<typeof locationSchema>;

export const locationTreeSchema = locationSchema.extend({ subLocations: z.array(locationSchema) });
export type LocationTree = z.infer<typeof locationTreeSchema>;

export const locationRoutes = {
  listLocations: defineRoute({
    method: 'GET',
    path: '/locations',
    summary: 'List the locations that the caller may read, each followed by its sub-locations',
    access: 'club',
    response: createListSchema(locationSchema).extend({ canCreate: z.boolean() }),
  }),
  createLocation: defineRoute({
    method: 'POST',
    path: '/locations',
    summary: "Create a location, as admin or as any team's staff",
    access: 'member',
    body: locationBodySchema.extend({
      id: idSchema.optional(),
      /** A team that the caller manages, for whose events alone the location is. */
      teamId: idSchema.nullable().optional(),
    }),
    response: locationSchema,
  }),
  updateLocation: defineRoute({
    method: 'PATCH',
    path: '/locations/:id',
    summary: "Edit a location: the club's as admin, a team's as its manager",
    access: 'member',
    params: idParamsSchema,
    body: locationBodySchema.partial(),
    response: locationSchema,
  }),
  deleteLocation: defineRoute({
    method: 'DELETE',
    path: '/locations/:id',
    summary: 'Delete a location with its sub-locations. Its activities stay.',
    access: 'member',
    params: idParamsSchema,
  }),
};

export type NewLocation = z.output<typeof locationRoutes.createLocation.body>;
export type LocationChanges = z.output<typeof locationRoutes.updateLocation.body>;
