import type { TestServer } from './server';

export async function listTables(server: TestServer): Promise<string[]> {
  const { rows } = await server.db.$client.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`);
  return rows.map((row) => row.name);
}

/** Returns the tables, in every schema, with a row that contains any of `values`. */
export async function findTablesContaining(server: TestServer, values: string[]) {
  const matchingTables = [];
  for (const table of await listTables(server)) {
    const { rowCount } = await server.db.$client.query(
      `SELECT FROM ${table} AS whole_row WHERE whole_row::text ILIKE ANY ($1)`,
      [values.map((value) => `%${value}%`)],
    );
    if (rowCount > 0) matchingTables.push(table);
  }
  return matchingTables;
}
