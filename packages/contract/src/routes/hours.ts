import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createListSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  languageSchema,
} from '../core/fields';
import { downloadLinkSchema, linkSignatureFields } from './downloadFields';
import { storedFileSchema } from './files';

export const maxHoursPerDay = 24;

function createHoursSchema(maxHours: number): z.ZodNumber {
  return z.number().min(0).max(maxHours).multipleOf(0.01);
}

export const contractBodySchema = z.object({
  memberId: idSchema,
  title: createTextSchema(120),
  hoursPerWeek: createHoursSchema(7 * maxHoursPerDay),
  /** An uploaded file. Null removes the document. */
  fileId: idSchema.nullable().optional(),
});
export type ContractInput = z.output<typeof contractBodySchema>;

export const hourEntryBodySchema = z.object({
  date: dateSchema,
  hours: createHoursSchema(maxHoursPerDay),
  note: allowBlank(createTextSchema(200)).optional(),
});
export type HourEntryInput = z.output<typeof hourEntryBodySchema>;

const hoursExportSchema = z.object({
  /** `YYYY-MM` */
  month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'invalidDate'),
  /** Selects the headers, the delimiter and the decimal mark. Defaults to the admin's language. */
  language: languageSchema.optional(),
});
export type HoursExportInput = z.output<typeof hoursExportSchema>;

const signedHoursExportSchema = hoursExportSchema.required().extend({
  adminId: idSchema,
  ...linkSignatureFields,
});
export type SignedHoursExport = z.output<typeof signedHoursExportSchema>;

const contractSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  memberName: z.string(),
  title: z.string(),
  hoursPerWeek: z.number(),
  /** Equal to `document.url`. */
  fileUrl: z.string().nullable(),
  document: storedFileSchema.nullable(),
  /** The total from Monday to Sunday of this week, in the club's time zone. */
  currentWeekHours: z.number(),
  /** A contract with hours cannot be deleted or moved to another member. */
  hasHours: z.boolean(),
  /** Whether the caller may add, edit and delete the contract's hour entries. */
  canLogHours: z.boolean(),
});
export type Contract = z.infer<typeof contractSchema>;

const hourEntrySchema = z.object({
  id: idSchema,
  contractId: idSchema,
  date: dateSchema,
  hours: z.number(),
  note: z.string().nullable(),
});
export type HourEntry = z.infer<typeof hourEntrySchema>;

const contractWeekSchema = z.object({
  /** The week's Monday. */
  startDate: dateSchema,
  /** By ISO 8601. */
  weekNumber: z.int(),
  totalHours: z.number(),
  /** The contract's `hoursPerWeek` in that week. */
  hoursPerWeek: z.number().optional(),
  /** Newest first. */
  entries: z.array(hourEntrySchema),
});
export type ContractWeek = z.infer<typeof contractWeekSchema>;

const contractDetailSchema = contractSchema.extend({
  /** The totals of the last 12 months, newest first. `month` is `YYYY-MM`. */
  months: z.array(z.object({ month: z.string(), totalHours: z.number() })).optional(),
  /** One page of the weeks that have entries, newest first. */
  items: z.array(contractWeekSchema),
  nextCursor: z.string().optional(),
});
export type ContractDetail = z.infer<typeof contractDetailSchema>;

export const hoursErrors = {
  contractHasHours: 409,
  dayHoursExceeded: 422,
};

export const hoursRoutes = {
  listContracts: defineRoute({
    method: 'GET',
    path: '/contracts',
    summary: "List contracts: the caller's own, or for an admin the whole club's",
    access: 'member',
    module: 'hours',
    /** Defaults to every contract that the caller may read. */
    query: z.object({ scope: z.enum(['own', 'club']).optional() }),
    response: createListSchema(contractSchema),
  }),
  getContract: defineRoute({
    method: 'GET',
    path: '/contracts/:id',
    summary: 'Read a contract with a page of its hour entries by week',
    access: 'member',
    module: 'hours',
    params: idParamsSchema,
    query: z.object({ cursor: dateSchema.optional() }),
    response: contractDetailSchema,
  }),
  createContract: defineRoute({
    method: 'POST',
    path: '/contracts',
    summary: 'Create a contract',
    access: 'admin',
    module: 'hours',
    body: contractBodySchema.extend({ id: idSchema.optional() }),
    response: contractSchema,
  }),
  updateContract: defineRoute({
    method: 'PATCH',
    path: '/contracts/:id',
    summary: 'Edit a contract; a new hoursPerWeek applies from this week',
    access: 'admin',
    module: 'hours',
    params: idParamsSchema,
    body: contractBodySchema.partial(),
    response: contractSchema,
  }),
  deleteContract: defineRoute({
    method: 'DELETE',
    path: '/contracts/:id',
    summary: 'Delete a contract that has no hour entries',
    access: 'admin',
    module: 'hours',
    params: idParamsSchema,
  }),
  createHourEntry: defineRoute({
    method: 'POST',
    path: '/contracts/:id/hours',
    summary: "Log hours on the caller's contract",
    access: 'member',
    module: 'hours',
    params: idParamsSchema,
    body: hourEntryBodySchema.extend({ id: idSchema.optional() }),
    response: hourEntrySchema,
  }),
  updateHourEntry: defineRoute({
    method: 'PATCH',
    path: '/hours/:id',
    summary: 'Edit an hour entry',
    access: 'member',
    module: 'hours',
    params: idParamsSchema,
    body: hourEntryBodySchema.partial(),
    response: hourEntrySchema,
  }),
  deleteHourEntry: defineRoute({
    method: 'DELETE',
    path: '/hours/:id',
    summary: 'Delete an hour entry',
    access: 'member',
    module: 'hours',
    params: idParamsSchema,
  }),
  exportHours: defineRoute({
    method: 'GET',
    path: '/hours-export',
    summary: "Export a month's hour entries as CSV",
    access: 'admin',
    module: 'hours',
    query: hoursExportSchema,
    responseMediaType: 'text/csv',
  }),
  createHoursExportLink: defineRoute({
    method: 'POST',
    path: '/hours-export/links',
    summary: "Create a URL from which a browser downloads a month's export for five minutes",
    access: 'admin',
    module: 'hours',
    body: hoursExportSchema,
    response: downloadLinkSchema,
  }),
  downloadHoursExport: defineRoute({
    method: 'GET',
    path: '/hours-export/download',
    summary: "Download a month's export from a signed URL",
    access: 'public',
    query: signedHoursExportSchema,
    responseMediaType: 'text/csv',
  }),
};
