import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { startServerForFile } from '../../../test/vitest-server';
import { articles, diseases } from '../../db/schema/library';
import { quizItems } from '../../db/schema/quiz';
import { loadedStarterEntries } from '../../db/schema/starter-content';
import { loadStarterContent } from './starter-content.service';
import { STARTER_LIBRARY } from './starter-library';

const { db, services, guest } = await startServerForFile();

const CONTENT_KINDS = [
  { kind: 'articles', table: articles, entries: STARTER_LIBRARY.articles },
  { kind: 'diseases', table: diseases, entries: STARTER_LIBRARY.diseases },
  { kind: 'quizItems', table: quizItems, entries: STARTER_LIBRARY.quizItems },
];
const ENTRY_COUNTS = CONTENT_KINDS.map(({ entries }) => entries.length);

function countRows() {
  return Promise.all(CONTENT_KINDS.map(({ table }) => db.$count(table)));
}

async function findRow(table, slug) {
  const [row] = await db.select().from(table).where(eq(table.starterSlug, slug));
  return row;
}

beforeEach(async () => {
  for (const table of [articles, diseases, quizItems, loadedStarterEntries]) await db.delete(table);
});

describe.each(CONTENT_KINDS)('$kind', ({ kind, table, entries }) => {
  const { slug, translations, references } = entries[0];

  test('every entry loads as an unreviewed, model-written draft', async () => {
    await loadStarterContent(services);

    expect(await db.select().from(table)).toMatchObject(
      entries.map(() => ({ status: 'draft', isModelWritten: true, reviewedAt: null })),
    );
  });

  test('a row holds the text and references of its entry', async () => {
    await loadStarterContent(services);

    expect(await findRow(table, slug)).toMatchObject({ translations, references });
  });

  test("a later load keeps an editor's changes", async () => {
    await loadStarterContent(services);
    const [editedRow] = await db
      .update(table)
      .set({ translations: { ko: translations.ko }, references: ['Edited'], version: 2 })
      .where(eq(table.starterSlug, slug))
      .returning();

    await loadStarterContent(services);

    expect(await findRow(table, slug)).toEqual(editedRow);
  });

  test('a later load does not restore a deleted entry', async () => {
    await loadStarterContent(services);
    await db.delete(table).where(eq(table.starterSlug, slug));

    await loadStarterContent(services);

    expect(await findRow(table, slug)).toBeUndefined();
  });

  test('an entry added by a later release loads', async () => {
    await loadStarterContent(services, { ...STARTER_LIBRARY, [kind]: entries.slice(1) });

    await loadStarterContent(services);

    expect(await countRows()).toEqual(ENTRY_COUNTS);
  });
});

test('concurrent loads insert each entry once', async () => {
  await Promise.all(Array.from({ length: 8 }, () => loadStarterContent(services)));

  expect(await countRows()).toEqual(ENTRY_COUNTS);
});

test('a failed load does not mark its entries as loaded', async () => {
  const invalidDisease = { ...STARTER_LIBRARY.diseases[0], specialty: 'unknown' };
  await expect(
    loadStarterContent(services, { ...STARTER_LIBRARY, diseases: [invalidDisease] }),
  ).rejects.toThrow();

  await loadStarterContent(services);

  expect(await countRows()).toEqual(ENTRY_COUNTS);
});

test('quiz items load without a date', async () => {
  await loadStarterContent(services);

  expect(await db.selectDistinct({ date: quizItems.date }).from(quizItems)).toEqual([
    { date: null },
  ]);
});

test.each(['/v1/encyclopedia', '/v1/articles', '/v1/medication-guides'])(
  '%s lists no loaded entry',
  async (path) => {
    await loadStarterContent(services);

    expect((await guest.get(path)).body.items).toEqual([]);
  },
);

describe('related articles', () => {
  const disease = {
    ...STARTER_LIBRARY.diseases[0],
    relatedArticleSlugs: ['statins', 'missed-dose'],
  };

  test('slugs resolve to ids in the listed order', async () => {
    await loadStarterContent(services, { ...STARTER_LIBRARY, diseases: [disease] });

    const { relatedArticleIds } = await findRow(diseases, disease.slug);
    expect(relatedArticleIds).toEqual([
      (await findRow(articles, 'statins')).id,
      (await findRow(articles, 'missed-dose')).id,
    ]);
  });

  test('a disease loaded later omits a deleted article', async () => {
    await loadStarterContent(services, { ...STARTER_LIBRARY, diseases: [] });
    await db.delete(articles).where(eq(articles.starterSlug, 'statins'));

    await loadStarterContent(services, { ...STARTER_LIBRARY, diseases: [disease] });

    const { relatedArticleIds } = await findRow(diseases, disease.slug);
    expect(relatedArticleIds).toEqual([(await findRow(articles, 'missed-dose')).id]);
  });
});
