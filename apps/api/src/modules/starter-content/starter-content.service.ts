import { specialtySchema } from '@salpim/contract/schemas';
import { isNotNull } from 'drizzle-orm';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { articles, diseases } from '../../db/schema/library';
import { quizItems } from '../../db/schema/quiz';
import { loadedStarterEntries } from '../../db/schema/starter-content';
import { STARTER_LIBRARY, type StarterLibrary } from './starter-library';

type EntryKind = typeof loadedStarterEntries.$inferSelect.kind;

/** Inserts each entry of `library` that this database has never loaded, as a model-written draft. */
export async function loadStarterContent(
  { db, clock }: Services,
  library: StarterLibrary = STARTER_LIBRARY,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (tx) => {
    // Articles come first because diseases refer to their ids.
    await loadArticles(tx, library.articles, now);
    await loadDiseases(tx, library.diseases, now);
    await loadQuizItems(tx, library.quizItems, now);
  });
}

async function loadArticles(tx: Executor, entries: StarterLibrary['articles'], now: Date) {
  const newEntries = await claimNewEntries(tx, 'article', entries);
  if (newEntries.length === 0) return;

  await tx.insert(articles).values(
    newEntries.map(({ slug, specialty, ...content }) => ({
      ...content,
      ...createDraftFields(slug, now),
      specialty: specialtySchema.nullable().parse(specialty),
    })),
  );
}

async function loadDiseases(tx: Executor, entries: StarterLibrary['diseases'], now: Date) {
  const newEntries = await claimNewEntries(tx, 'disease', entries);
  if (newEntries.length === 0) return;

  const articleIdsBySlug = await getArticleIdsBySlug(tx);
  await tx.insert(diseases).values(
    newEntries.map(({ slug, specialty, relatedArticleSlugs, ...content }) => ({
      ...content,
      ...createDraftFields(slug, now),
      specialty: specialtySchema.parse(specialty),
      // A slug has no id if an editor has deleted that article.
      relatedArticleIds: relatedArticleSlugs.flatMap(
        (related) => articleIdsBySlug.get(related) ?? [],
      ),
    })),
  );
}

async function loadQuizItems(tx: Executor, entries: StarterLibrary['quizItems'], now: Date) {
  const newEntries = await claimNewEntries(tx, 'quiz_item', entries);
  if (newEntries.length === 0) return;

  await tx
    .insert(quizItems)
    .values(
      newEntries.map(({ slug, ...content }) => ({ ...content, ...createDraftFields(slug, now) })),
    );
}

/**
 * Records `entries` as loaded and returns those that had no record. A concurrent transaction
 * blocks on the primary key until this one ends; sorting the slugs prevents a deadlock.
 */
async function claimNewEntries<Entry extends { slug: string }>(
  tx: Executor,
  kind: EntryKind,
  entries: Entry[],
): Promise<Entry[]> {
  if (entries.length === 0) return [];

  const slugs = entries.map((entry) => entry.slug).toSorted();
  const claims = await tx
    .insert(loadedStarterEntries)
    .values(slugs.map((slug) => ({ kind, slug })))
    .onConflictDoNothing()
    .returning();
  const claimedSlugs = new Set(claims.map((claim) => claim.slug));
  return entries.filter((entry) => claimedSlugs.has(entry.slug));
}

async function getArticleIdsBySlug(tx: Executor) {
  const rows = await tx
    .select({ id: articles.id, slug: articles.starterSlug })
    .from(articles)
    .where(isNotNull(articles.starterSlug));
  return new Map(rows.map((row) => [row.slug, row.id]));
}

function createDraftFields(starterSlug: string, now: Date) {
  return {
    starterSlug,
    status: 'draft',
    isModelWritten: true,
    createdAt: now,
    updatedAt: now,
  } as const;
}
