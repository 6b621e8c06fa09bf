import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createListSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../core/fields';
import { teamReferenceSchema } from '../models/team';

export const maxDrinkUnits = 24;
export const maxDrinkPriceCents = 10_000;
export const maxDepositCents = 1_000_000;

const potEntryKindSchema = z.enum(['beer', 'lemonade', 'deposit']);
export type PotEntryKind = z.infer<typeof potEntryKindSchema>;
export type DrinkKind = Exclude<PotEntryKind, 'deposit'>;

const drinkPriceSchema = z.int().min(0).max(maxDrinkPriceCents).nullable();

/** A drink whose price is null cannot be logged and has no button. */
const potPricesSchema = z.object({
  beerCents: drinkPriceSchema,
  lemonadeCents: drinkPriceSchema,
});
export type PotPrices = z.infer<typeof potPricesSchema>;

export const potNoteSchema = allowBlank(createTextSchema(140));

export const potEntryBodySchema = z
  .object({
    /** Made by the client, so that a retried request logs once. */
    id: idSchema,
    teamId: idSchema,
    kind: potEntryKindSchema,
    /** Of a drink. Defaults to 1. */
    units: z.int().min(1).max(maxDrinkUnits).optional(),
    /** Of a deposit; negative for a refund. A drink's amount comes from the team's prices. */
    amountCents: z.int().min(-maxDepositCents).max(maxDepositCents).optional(),
    /** Defaults to the caller. */
    memberId: idSchema.optional(),
    note: potNoteSchema.optional(),
  })
  .refine(({ kind, amountCents = 0 }) => kind !== 'deposit' || amountCents !== 0, {
    path: ['amountCents'],
    error: 'required',
  })
  .refine(({ kind, amountCents = 0, note }) => kind !== 'deposit' || amountCents >= 0 || note, {
    path: ['note'],
    error: 'required',
  });

const potEntrySchema = z.object({
  id: idSchema,
  teamId: idSchema,
  memberId: idSchema,
  /** Null when the member has deleted their account. */
  memberName: z.string().nullable(),
  kind: potEntryKindSchema,
  units: z.int(),
  /** A deposit's amount, or a drink's `units` times its price when it was logged. */
  amountCents: z.int(),
  note: z.string().nullable(),
  /** The manager who logged the entry for someone else. */
  loggedByName: z.string().nullable(),
  createdAt: instantSchema,
  voided: z.boolean(),
  /** Whether the caller may void the entry now, by the server's clock. */
  canVoid: z.boolean(),
  /** The instant at which `canVoid` ends. Null when it is false. */
  voidableUntil: instantSchema.nullable(),
});
export type PotEntry = z.infer<typeof potEntrySchema>;

const potMemberSchema = z.object({
  memberId: idSchema,
  /** Null when the member has deleted their account. */
  name: z.string().nullable(),
  photoUrl: z.string().nullable(),
  balanceCents: z.int(),
  /** A member who has left takes deposits only, and is listed until their balance is zero. */
  hasLeft: z.boolean(),
  isManager: z.boolean(),
});
export type PotMember = z.infer<typeof potMemberSchema>;

const potSummarySchema = z.object({
  team: teamReferenceSchema,
  balanceCents: z.int(),
  /** Null for a parent, who reads the pot without taking part. */
  ownBalanceCents: z.int().nullable(),
  prices: potPricesSchema,
});
export type PotSummary = z.infer<typeof potSummarySchema>;

const potSchema = potSummarySchema.extend({
  /** Lowest balance first. */
  members: z.array(potMemberSchema),
  /** Newest first. */
  latestEntries: z.array(potEntrySchema),
  hasMoreEntries: z.boolean(),
  /** Whether the caller may log a drink for themselves. */
  canLogDrink: z.boolean(),
  /** Whether the caller may log for others, record deposits and set prices. */
  canManage: z.boolean(),
});
export type Pot = z.infer<typeof potSchema>;

export const potErrors = {
  drinkPriceMissing: 422,
  notPotMember: 422,
  voidPeriodEnded: 403,
};

export const potRoutes = {
  listPots: defineRoute({
    method: 'GET',
    path: '/pots',
    summary: 'List the pots that the caller may read',
    access: 'member',
    response: createListSchema(potSummarySchema),
  }),
  getPot: defineRoute({
    method: 'GET',
    path: '/teams/:id/pot',
    summary: "Read a team's pot: balances, prices and the latest entries",
    access: 'member',
    params: idParamsSchema,
    response: potSchema,
  }),
  listPotEntries: defineRoute({
    method: 'GET',
    path: '/teams/:id/pot/entries',
    summary: "List a pot's history, newest first",
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(potEntrySchema),
  }),
  setPotPrices: defineRoute({
    method: 'PUT',
    path: '/teams/:id/pot/prices',
    summary: "Set the prices of a team's future drinks",
    access: 'member',
    params: idParamsSchema,
    body: potPricesSchema,
    response: potPricesSchema.extend({ teamId: idSchema }),
  }),
  createPotEntry: defineRoute({
    method: 'POST',
    path: '/pot/entries',
    summary: 'Log drinks, or record a deposit or a refund',
    access: 'member',
    body: potEntryBodySchema,
    response: potEntrySchema,
  }),
  voidPotEntry: defineRoute({
    method: 'POST',
    path: '/pot/entries/:id/void',
    summary: 'Void a pot entry within 24 hours',
    access: 'member',
    params: idParamsSchema,
    response: potEntrySchema,
  }),
};
