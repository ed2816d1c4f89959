import { ApiError, type Page, type PageQuery } from '@kosmark/domain';
import { z } from 'zod';

interface PageCursor {
  /** A timestamp or a calendar date. */
  sortValue: string;
  id: string;
}

export type SortDirection = 'ascending' | 'descending';

export interface PageRange {
  after: PageCursor | null;
  limit: number;
}

// The pattern excludes the year 0000, which PostgreSQL rejects.
const sortValueSchema = z
  .string()
  .regex(/^[1-9]/)
  .pipe(z.union([z.iso.datetime(), z.iso.date()]));
const cursorPartsSchema = z.tuple([sortValueSchema, z.uuid()]);

function encodeCursor({ sortValue, id }: PageCursor): string {
  return Buffer.from(`${sortValue} ${id}`).toString('base64url');
}

function decodeCursor(cursor: string): PageCursor {
  const parts = cursorPartsSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!parts.success) {
    const message = `cursor ${JSON.stringify(cursor)} is not a nextCursor of this API`;
    throw new ApiError('validation_failed', message, { field: 'cursor' });
  }
  const [sortValue, id] = parts.data;
  return { sortValue, id };
}

export async function readPage<
  SortField extends string,
  Item extends Record<SortField | 'id', string>,
>(
  { cursor, limit }: PageQuery,
  sortField: SortField,
  listItems: (range: PageRange) => Promise<Item[]>,
): Promise<Page<Item>> {
  // One extra row shows whether another page follows.
  const rows = await listItems({ after: cursor ? decodeCursor(cursor) : null, limit: limit + 1 });
  const lastItem = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastItem ? encodeCursor({ sortValue: lastItem[sortField], id: lastItem.id }) : null,
  };
}
