import { readdir, readFile } from 'node:fs/promises';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { migrateDatabase } from './migrate';
import { replaceDatabaseName, withConnection } from './provision';

const CATALOG_SQL = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, datetime_precision, is_nullable,
    column_default, identity_generation, generation_expression, collation_name) AS definition
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  UNION SELECT concat_ws(' ', conrelid::regclass, pg_get_constraintdef(oid))
  FROM pg_constraint WHERE connamespace = 'public'::regnamespace
  ORDER BY 1`;

const schemaModules = Object.values(import.meta.glob('./schema/*.ts', { eager: true }));
const schemaSnapshot = generateDrizzleJson(
  Object.assign({}, ...schemaModules),
  undefined,
  undefined,
  'snake_case',
);

async function createEmptyDatabase() {
  const database = await createTestDatabase({ migrate: false });
  onTestFinished(() => database.drop());
  return database.url;
}

const runSql = (url, text) =>
  withConnection(url, async (client) => (await client.query(text)).rows);

test('the migrations build the database that the Drizzle schema describes', async () => {
  const [migratedUrl, expectedUrl] = [await createEmptyDatabase(), await createEmptyDatabase()];
  const statements = await generateMigration(generateDrizzleJson({}), schemaSnapshot);
  await runSql(expectedUrl, statements.join(';'));

  await migrateDatabase(migratedUrl);

  expect(await runSql(migratedUrl, CATALOG_SQL)).toEqual(await runSql(expectedUrl, CATALOG_SQL));
});

test('the latest snapshot leaves no migration to generate', async () => {
  const directory = new URL('./migrations/meta/', import.meta.url);
  const names = (await readdir(directory)).filter((name) => name.endsWith('_snapshot.json'));
  const latestSnapshot = JSON.parse(
    await readFile(new URL(names.sort().at(-1), directory), 'utf8'),
  );

  expect(await generateMigration(latestSnapshot, schemaSnapshot)).toEqual([]);
});

test('servers that start together apply each migration once', async () => {
  const url = await createEmptyDatabase();

  await Promise.all([migrateDatabase(url), migrateDatabase(url)]);

  expect(
    await runSql(
      url,
      'SELECT DISTINCT count(*)::int FROM drizzle.__drizzle_migrations GROUP BY hash',
    ),
  ).toEqual([{ count: 1 }]);
});

test('a database that is not UTF-8 is refused', async () => {
  const { name, url, drop } = await createTestDatabase({ migrate: false });
  await drop();
  await runSql(
    replaceDatabaseName(url, 'postgres'),
    `CREATE DATABASE ${name} ENCODING 'SQL_ASCII' LOCALE 'C' TEMPLATE template0`,
  );
  onTestFinished(drop);

  await expect(migrateDatabase(url)).rejects.toThrow('encoding is SQL_ASCII');
});
