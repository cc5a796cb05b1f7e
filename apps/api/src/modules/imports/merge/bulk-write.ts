import { isDeepStrictEqual } from 'node:util';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../../../db/client';
import type { WriteCounts } from '../import-report';

const BATCH_SIZE = 2000;
const DATE_PROPERTIES = ['sourceDate', 'updatedAt'];

const toColumn = (property: string) => sql.identifier(toSnakeCase(property));
const toValue = (property: string) => sql`input.${sql.identifier(property)}`;

/**
 * Each batch travels as one JSON parameter, which avoids building a statement with a parameter for
 * every value.
 */
function createStatements(table: PgTable, keyProperties: string[]) {
  const columns = Object.entries(getTableColumns(table));
  const properties = columns
    .filter(([, column]) => !column.generatedIdentity)
    .map(([property]) => property);
  const definitions = columns.map(
    ([property, column]) => sql`${sql.identifier(property)} ${sql.raw(column.getSQLType())}`,
  );
  const assignments = properties.map(
    (property) => sql`${toColumn(property)} = ${toValue(property)}`,
  );
  const keysMatch = sql.join(
    keyProperties.map((property) => sql`${table}.${toColumn(property)} = ${toValue(property)}`),
    sql` AND `,
  );
  const toInput = (rows: object[]) =>
    sql`json_to_recordset(${JSON.stringify(rows)}) AS input ${definitions}`;

  return {
    insert: (rows: object[]) => sql`INSERT INTO ${table} ${properties.map(toColumn)}
      SELECT ${sql.join(properties.map(toValue), sql`, `)} FROM ${toInput(rows)}`,
    update: (rows: object[]) => sql`UPDATE ${table} SET ${sql.join(assignments, sql`, `)}
      FROM ${toInput(rows)} WHERE ${keysMatch}`,
    delete: (rows: object[]) => sql`DELETE FROM ${table} USING ${toInput(rows)} WHERE ${keysMatch}`,
  };
}

async function executeBatches(
  tx: Executor,
  rows: object[],
  createStatement: (batch: object[]) => SQL,
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    await tx.execute(createStatement(rows.slice(offset, offset + BATCH_SIZE)));
  }
}

/** A row before and after the import. An absent side means an insert or a delete. */
export interface RowChange<Row> {
  stored: Row | undefined;
  next: Row | undefined;
}

export function classifyChange<Row extends object>({
  stored,
  next,
}: RowChange<Row>): keyof WriteCounts {
  if (!stored) return 'added';
  if (!next) return 'removed';
  const properties = Object.keys(next) as (keyof Row & string)[];
  const differing = properties.filter(
    (property) => !isDeepStrictEqual(stored[property], next[property]),
  );
  if (differing.length === 0) return 'unchanged';
  return differing.every((property) => DATE_PROPERTIES.includes(property)) ? 'redated' : 'changed';
}

/** Writes only the rows that differ. */
export async function writeChanges<Row extends object>(
  tx: Executor,
  table: PgTable,
  keyProperties: (keyof Row & string)[],
  changes: RowChange<Row>[],
): Promise<WriteCounts> {
  const rows: Record<keyof WriteCounts, Row[]> = {
    added: [],
    changed: [],
    redated: [],
    unchanged: [],
    removed: [],
  };
  for (const change of changes) {
    const row = change.next ?? change.stored;
    if (row) rows[classifyChange(change)].push(row);
  }
  const statements = createStatements(table, keyProperties);
  await executeBatches(tx, rows.removed, statements.delete);
  await executeBatches(tx, [...rows.changed, ...rows.redated], statements.update);
  await executeBatches(tx, rows.added, statements.insert);
  return {
    added: rows.added.length,
    changed: rows.changed.length,
    unchanged: rows.unchanged.length + rows.redated.length,
    redated: rows.redated.length,
    removed: rows.removed.length,
  };
}
