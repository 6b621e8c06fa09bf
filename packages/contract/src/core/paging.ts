import { z } from 'zod';

import { createListSchema } from './fields';

/** The query of a paged route: `cursor` is the previous page's `nextCursor`. */
export const pageQuerySchema = z.object({ cursor: z.string().max(100).optional() });

/** One page of a list. The last page has no `nextCursor`. */
export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return createListSchema(itemSchema).extend({ nextCursor: z.string().optional() });
}
