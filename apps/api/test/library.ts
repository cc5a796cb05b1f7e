import { articles, diseases, videos } from '../src/db/schema/library';
import type { TestServer } from './server';

export function buildDiseaseTranslation(overrides = {}) {
  return {
    name: 'Knee osteoarthritis',
    aliases: [],
    symptoms: ['Joint pain'],
    overview: 'The cartilage of the knee wears thin.',
    care: 'Keep moving and strengthen the thigh.',
    seekCare: {
      routine: ['The pain lasts for weeks'],
      today: ['The knee is hot and swollen'],
      emergency: ['The leg is deformed after a fall'],
    },
    ...overrides,
  };
}

export function buildArticleTranslation(overrides = {}) {
  return {
    title: 'Sleeping well',
    summary: 'Habits that help.',
    body: 'Keep regular hours.',
    ...overrides,
  };
}

export function buildVideoTranslation(overrides = {}) {
  return { title: 'Washing hands', description: 'Six steps with soap.', ...overrides };
}

async function insertPublished(server: TestServer, table, values) {
  const [row] = await server.db
    .insert(table)
    .values({ status: 'published', publishedAt: server.clock.now(), ...values })
    .returning();
  return row;
}

/** The `create` functions insert published rows, unless `overrides.status` is "draft". */
export function createDisease(server: TestServer, overrides = {}) {
  return insertPublished(server, diseases, {
    specialty: 'orthopaedics',
    translations: { en: buildDiseaseTranslation() },
    ...overrides,
  });
}

export function createArticle(server: TestServer, overrides = {}) {
  return insertPublished(server, articles, {
    translations: { en: buildArticleTranslation() },
    ...overrides,
  });
}

export function createVideo(server: TestServer, overrides = {}) {
  return insertPublished(server, videos, {
    streamUrl: '/dev/videos/hand-washing.mp4',
    durationSec: 30,
    translations: { en: buildVideoTranslation() },
    ...overrides,
  });
}

export async function deleteLibrary(server: TestServer) {
  for (const table of [diseases, articles, videos]) await server.db.delete(table);
}
