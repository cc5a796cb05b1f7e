import { commonErrors } from '@salpim/contract/errors';
import { dateSchema, idSchema, instantSchema, type Page } from '@salpim/contract/schemas';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { HttpError } from '../common/http-error';

const VALUE_SCHEMAS: Record<string, z.ZodType> = {
  PgUUID: idSchema,
  // Only the form that `toPage` writes: PostgreSQL refuses large offsets and long fractions.
  PgTimestamp: z.iso.datetime({ precision: 3 }).pipe(instantSchema),
  PgDateString: dateSchema,
  PgInteger: z.int32(),
  PgBigInt53: z.int(),
  PgBoolean: z.boolean(),
  PgText: z.string().refine((text) => !text.includes('\0')),
};

const INVALID_CURSOR_MESSAGE = {
  ko: '목록을 처음부터 다시 불러와 주세요.',
  en: 'Reload the list from its start.',
};

/**
 * Cursor pagination over non-null columns that are unique together. The keys of `columns` name the
 * properties that hold their values in the selected rows. Select `limit + 1` rows.
 */
export function createKeyset<Key extends string>(
  direction: 'asc' | 'desc',
  columns: Record<Key, PgColumn>,
) {
  const keys = Object.keys(columns) as Key[];
  const sortColumns = Object.values<PgColumn>(columns);

  function decodeCursor(cursor: string): unknown[] {
    try {
      const values = z
        .array(z.unknown())
        .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      return sortColumns.map((column, index) =>
        (VALUE_SCHEMAS[column.columnType] ?? z.never()).parse(values[index]),
      );
    } catch {
      throw new HttpError(commonErrors.invalid_input, {
        fields: { cursor: INVALID_CURSOR_MESSAGE },
      });
    }
  }

  return {
    orderBy: sortColumns.map(direction === 'asc' ? asc : desc),

    getCondition(cursor: string | undefined): SQL | undefined {
      if (!cursor) return undefined;
      const values = decodeCursor(cursor);
      return direction === 'asc'
        ? sql`${sortColumns} > ${values}`
        : sql`${sortColumns} < ${values}`;
    },

    toPage<Row extends Record<Key, unknown>, Item>(
      rows: Row[],
      limit: number,
      toItem: (row: Row) => Item,
    ): Page<Item> {
      const items = rows.slice(0, limit).map(toItem);
      const lastRow = rows[limit - 1];
      if (rows.length <= limit || !lastRow) return { items };
      const values = keys.map((key) => lastRow[key]);
      return { items, nextCursor: Buffer.from(JSON.stringify(values)).toString('base64url') };
    },
  };
}
