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
});

const locationSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  parentId: idSchema.nullable(),
});
export type ClubLocation = z.infer<typeof locationSchema>;

export const locationTreeSchema = locationSchema.extend({ subLocations: z.array(locationSchema) });
export type LocationTree = z.infer<typeof locationTreeSchema>;

export const locationRoutes = {
  listLocations: defineRoute({
    method: 'GET',
    path: '/locations',
    summary: 'List the locations in natural order, each followed by its sub-locations',
    access: 'club',
    response: createListSchema(locationSchema).extend({ canCreate: z.boolean() }),
  }),
  createLocation: defineRoute({
    method: 'POST',
    path: '/locations',
    summary: "Create a location, as admin or as any team's staff",
    access: 'member',
    body: locationBodySchema.extend({ id: idSchema.optional() }),
    response: locationSchema,
  }),
  updateLocation: defineRoute({
    method: 'PATCH',
    path: '/locations/:id',
    summary: 'Edit a location',
    access: 'admin',
    params: idParamsSchema,
    body: locationBodySchema.partial(),
    response: locationSchema,
  }),
  deleteLocation: defineRoute({
    method: 'DELETE',
    path: '/locations/:id',
    summary: 'Delete a location with its sub-locations. Its activities stay.',
    access: 'admin',
    params: idParamsSchema,
  }),
};

export type NewLocation = z.output<typeof locationRoutes.createLocation.body>;
export type LocationChanges = z.output<typeof locationRoutes.updateLocation.body>;
