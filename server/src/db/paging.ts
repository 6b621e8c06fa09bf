import { z } from 'zod';

import { idSchema, instantSchema } from '@stickside/contract';

import { createFieldError } from '../errors';

/** The sort key of a page's last row, for lists ordered by an instant and then by id. */
export interface PageCursor {
  instant: Date;
  id: string;
}

const cursorPartsSchema = z.tuple([instantSchema, idSchema]);

export function parseCursor(cursor: string | undefined): PageCursor | undefined {
  if (cursor === undefined) return undefined;
  const result = cursorPartsSchema.safeParse(cursor.split('_'));
  if (!result.success) throw createFieldError('cursor', 'invalid');
  const [instant, id] = result.data;
  return { instant: new Date(instant), id };
}

/** Cuts `rows`, selected with a limit of `pageSize + 1`, to one page and its `nextCursor`. */
export function slicePage<Row>(
  rows: Row[],
  pageSize: number,
  getCursor: (row: Row) => PageCursor,
): { rows: Row[]; nextCursor?: string } {
  const lastRow = rows[pageSize - 1];
  if (rows.length <= pageSize || lastRow === undefined) return { rows };
  const { instant, id } = getCursor(lastRow);
  return { rows: rows.slice(0, pageSize), nextCursor: `${instant.toISOString()}_${id}` };
}
