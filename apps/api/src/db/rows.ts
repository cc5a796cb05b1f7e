import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Returns the row of a statement that always yields one, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected one row, received none');
  return row;
}

/** Builds a LIKE pattern that matches `text` literally, anywhere in a value. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

export function equalsIfDefined(
  target: SQLWrapper,
  value: string | boolean | undefined,
): SQL | undefined {
  return value === undefined ? undefined : sql`(${target}) = ${value}`;
}
