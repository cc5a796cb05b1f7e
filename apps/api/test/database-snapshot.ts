import type { TestServer } from './server';

/** Copies every table, and returns a function that puts the copied rows back. */
export async function snapshotDatabase(server: TestServer) {
  const pool = server.db.$client;
  const { rows: tables } = await pool.query(`
    SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ',') AS columns
    FROM information_schema.columns
    WHERE table_schema = 'public' AND is_generated = 'NEVER'
    GROUP BY table_name`);
  await pool.query('CREATE SCHEMA snapshot');
  for (const { name, columns } of tables)
    await pool.query(`CREATE TABLE snapshot.${name} AS SELECT ${columns} FROM ${name}`);

  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const combineStatements = (statements: string[]) =>
    `WITH ${statements.map((statement, index) => `step${index} AS (${statement})`).join()} SELECT 1 INTO result;`;
  const deletions = tables.map(({ name }) => `DELETE FROM ${name}`);
  const insertions = tables.map(
    ({ name, columns }) =>
      `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE TABLE snapshot.${name}`,
  );
  // A procedure caches its query plans.
  await pool.query(`
    CREATE PROCEDURE snapshot.restore_tables() LANGUAGE plpgsql AS $$
    DECLARE result integer;
    BEGIN ${combineStatements(deletions)} ${combineStatements(insertions)} END $$`);
  return () => pool.query('CALL snapshot.restore_tables()');
}
