import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildArticleTranslation,
  buildDiseaseTranslation,
  buildVideoTranslation,
  createArticle,
  createDisease,
  createVideo,
  deleteLibrary,
} from '../../../test/library';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { auditEntries } from '../../db/schema/audit';

const server = await startServerForFile();
const { guest } = server;
let editor;
let operator;

const INPUTS = {
  disease: { specialty: 'orthopaedics', translations: { en: buildDiseaseTranslation() } },
  article: {
    translations: { en: buildArticleTranslation() },
    isMedicationGuide: true,
    guideAliases: ['타이레놀'],
  },
  video: {
    translations: { en: buildVideoTranslation() },
    streamUrl: 'https://example.test/hands.mp4',
    durationSec: 45,
  },
};

beforeEach(async () => {
  await deleteLibrary(server);
  editor = await createUser(server, { role: 'editor' });
  operator = await createUser(server, { role: 'operator' });
});

describe.each(['disease', 'article', 'video'])('%s workflow', (noun) => {
  const input = INPUTS[noun];
  const staffPath = `/v1/staff/${noun}s`;

  async function createDraft() {
    const { body } = await operator.post(staffPath, input);
    return { ...body, path: `${staffPath}/${body.id}`, publicPath: `/v1/${noun}s/${body.id}` };
  }

  test('new content is a draft by default', async () => {
    const { status, body } = await operator.post(staffPath, input);

    expect(status).toBe(201);
    expect(body).toMatchObject({ ...input, status: 'draft', version: 1, isModelWritten: false });
  });

  test('one request creates and publishes it', async () => {
    const { body } = await operator.post(staffPath, { ...input, status: 'published' });

    expect((await guest.get(`/v1/${noun}s/${body.id}`)).status).toBe(200);
  });

  test('an edit that names no state keeps it published and reviewed', async () => {
    const { path } = await createDraft();
    await operator.put(path, { ...input, version: 1, status: 'published', isReviewed: true });

    const { body } = await operator.put(path, { ...input, version: 2 });

    expect(body).toMatchObject({ status: 'published', reviewedAt: expect.any(String) });
  });

  test('an edit that repeats the reviewed state keeps the review date', async () => {
    const { path } = await createDraft();
    const reviewed = await operator.patch(path, { version: 1, isReviewed: true });
    server.clock.advanceTime(1000);

    const edited = await operator.put(path, { ...input, version: 2, isReviewed: true });

    expect(edited.body.reviewedAt).toBe(reviewed.body.reviewedAt);
  });

  test('it is public only while it is published', async () => {
    const { path, publicPath } = await createDraft();

    await operator.patch(path, { version: 1, status: 'published' });
    expect((await guest.get(publicPath)).status).toBe(200);

    await operator.patch(path, { version: 2, status: 'draft' });
    expect((await guest.get(publicPath)).status).toBe(404);
  });

  test('of two simultaneous edits, one is saved and the other gets a conflict', async () => {
    const { path } = await createDraft();

    const responses = await Promise.all(
      ['First', 'Second'].map((reference) =>
        operator.put(path, { ...input, references: [reference], version: 1 }),
      ),
    );

    const [saved, refused] = responses.sort((first, second) => first.status - second.status);
    expect(refused).toMatchObject({ status: 409, body: { error: { code: 'edit_conflict' } } });
    expect((await operator.get(path)).body).toMatchObject({
      references: saved.body.references,
      version: 2,
    });
  });

  test('deleting needs the current version', async () => {
    const { path } = await createDraft();
    await operator.put(path, { ...input, version: 1 });

    expect((await operator.delete(`${path}?version=1`)).status).toBe(409);
    expect((await operator.delete(`${path}?version=2`)).status).toBe(200);
    expect((await operator.get(path)).status).toBe(404);
  });

  test('bulk publishing publishes every listed draft', async () => {
    const items = [await createDraft(), await createDraft()];
    const unlisted = await createDraft();

    await operator.post(`${staffPath}/publish`, { items });

    expect((await operator.get(`${staffPath}?status=draft`)).body.items).toMatchObject([
      { id: unlisted.id },
    ]);
  });

  test('bulk publishing changes nothing if one draft was edited meanwhile', async () => {
    const items = [await createDraft(), await createDraft()];
    await operator.put(items[1].path, { ...input, version: 1 });

    expect((await operator.post(`${staffPath}/publish`, { items })).status).toBe(409);
    expect((await operator.get(`${staffPath}?status=published`)).body.items).toEqual([]);
  });

  test('every change is audited', async () => {
    const { id, path } = await createDraft();
    await operator.put(path, { ...input, version: 1 });
    await operator.post(`${staffPath}/publish`, { items: [{ id, version: 2 }] });
    await operator.patch(path, { version: 3, isReviewed: true, status: 'draft' });
    await operator.delete(`${path}?version=4`);

    const entries = await server.db
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.targetId, id))
      .orderBy(auditEntries.id);

    const verbs = ['create', 'update', 'publish', 'review', 'unpublish', 'delete'];
    expect(entries).toMatchObject(
      verbs.map((verb) => ({ action: `${noun}.${verb}`, actorId: operator.id })),
    );
  });

  test('a member can neither read nor write drafts', async () => {
    const member = await createUser(server);
    const { path } = await createDraft();

    const responses = await Promise.all([
      member.get(staffPath),
      member.get(path),
      member.post(staffPath, input),
      member.patch(path, { version: 1, status: 'published' }),
    ]);

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403, 403]);
  });
});

test('an editor can list videos to relate them, but cannot change them', async () => {
  const { id } = await createVideo(server);

  expect((await editor.get('/v1/staff/videos')).body.items).toMatchObject([{ id }]);
  expect((await editor.post('/v1/staff/videos', INPUTS.video)).status).toBe(403);
});

test('model-written content says so until an editor marks it reviewed', async () => {
  const { id } = await createArticle(server, { isModelWritten: true });

  await editor.put(`/v1/staff/articles/${id}`, { ...INPUTS.article, version: 1 });
  expect((await guest.get(`/v1/articles/${id}`)).body).toMatchObject({
    isModelWritten: true,
    reviewedAt: null,
  });

  await editor.patch(`/v1/staff/articles/${id}`, { version: 2, isReviewed: true });
  expect((await guest.get(`/v1/articles/${id}`)).body).toMatchObject({
    isModelWritten: false,
    reviewedAt: expect.any(String),
  });
});

test('publishing again keeps the first publication date', async () => {
  const publishedAt = '2026-03-01T00:00:00.000Z';
  const { id } = await createArticle(server, {
    status: 'draft',
    publishedAt: new Date(publishedAt),
  });

  const { body } = await editor.patch(`/v1/staff/articles/${id}`, {
    version: 1,
    status: 'published',
  });

  expect(body).toMatchObject({ status: 'published', publishedAt });
});

test('an editor can feature an article', async () => {
  const { id } = await createArticle(server);

  await editor.patch(`/v1/staff/articles/${id}`, { version: 1, featured: true });

  expect((await guest.get('/v1/articles?featured=true')).body.items).toMatchObject([{ id }]);
});

test.each([
  ['q=혈압', { translations: { ko: buildArticleTranslation({ title: '고혈압 관리' }) } }],
  ['status=draft', { status: 'draft' }],
  ['specialty=dentistry', { specialty: 'dentistry' }],
  ['isReviewed=true', { reviewedAt: new Date(0) }],
  ['featured=true', { featured: true }],
  ['isMedicationGuide=true', { isMedicationGuide: true }],
])('the staff list filters by %s', async (query, overrides) => {
  const { id } = await createArticle(server, overrides);
  await createArticle(server);

  expect((await editor.get(`/v1/staff/articles?${query}`)).body.items).toMatchObject([{ id }]);
});

test('the staff list pages from the newest', async () => {
  const older = await createDisease(server, { createdAt: new Date('2026-01-01') });
  const newer = await createDisease(server, { createdAt: new Date('2026-02-01') });

  const first = (await editor.get('/v1/staff/diseases?limit=1')).body;
  const second = (await editor.get(`/v1/staff/diseases?limit=1&cursor=${first.nextCursor}`)).body;

  expect([...first.items, ...second.items]).toMatchObject([
    { id: newer.id, title: 'Knee osteoarthritis', languages: ['en'] },
    { id: older.id },
  ]);
});

test('a disease can still be saved after a related article is deleted', async () => {
  const [kept, deleted] = [await createArticle(server), await createArticle(server)];
  const { id } = await createDisease(server, { relatedArticleIds: [deleted.id, kept.id] });
  await editor.delete(`/v1/staff/articles/${deleted.id}?version=1`);

  const loaded = await editor.get(`/v1/staff/diseases/${id}`);
  const saved = await editor.put(`/v1/staff/diseases/${id}`, loaded.body);

  expect(saved.body).toMatchObject({ relatedArticleIds: [kept.id], version: 2 });
});

test('an article of the maximum length in both languages is saved', async () => {
  const translation = buildArticleTranslation({ body: '가'.repeat(20_000) });

  const { status } = await editor.post('/v1/staff/articles', {
    translations: { ko: translation, en: translation },
  });

  expect(status).toBe(201);
});

test.each([
  ['article', 'translations', { translations: {} }],
  [
    'article',
    'translations.en.title',
    { translations: { en: buildArticleTranslation({ title: '  ' }) } },
  ],
  [
    'article',
    'translations.en.body',
    { translations: { en: buildArticleTranslation({ body: 'a'.repeat(20_001) }) } },
  ],
  ['disease', 'relatedArticleIds', { relatedArticleIds: [randomUUID()] }],
  ['disease', 'relatedVideoIds', { relatedVideoIds: [randomUUID()] }],
  ['video', 'streamUrl', { streamUrl: 'javascript:alert(1)' }],
  ['video', 'streamUrl', { streamUrl: 'http://example.test/hands.mp4' }],
  ['video', 'streamUrl', { streamUrl: '//example.test/hands.mp4' }],
  ['video', 'durationSec', { durationSec: 0 }],
])('an invalid %s names the field %s (case %#)', async (noun, field, overrides) => {
  const { status, body } = await operator.post(`/v1/staff/${noun}s`, {
    ...INPUTS[noun],
    ...overrides,
  });

  expect(status).toBe(422);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});
