import { libraryEndpoints } from '@salpim/contract/library';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildArticleTranslation,
  buildDiseaseTranslation,
  createArticle,
  createDisease,
  createVideo,
  deleteLibrary,
} from '../../../test/library';
import { startServerForFile } from '../../../test/vitest-server';
import { listDiseaseTerms } from './disease-terms.service';

const server = await startServerForFile();
const { guest } = server;
const KOREAN = { 'Accept-Language': 'ko' };
const getIds = (items) => items.map((item) => item.id);

beforeEach(() => deleteLibrary(server));

describe('encyclopedia', () => {
  test('specialties are listed in display order with their published counts', async () => {
    for (const specialty of ['dentistry', 'paediatrics', 'dentistry'])
      await createDisease(server, { specialty });
    await createDisease(server, { specialty: 'dentistry', status: 'draft' });

    expect((await guest.get('/v1/encyclopedia')).body.items).toEqual([
      { specialty: 'paediatrics', diseaseCount: 1 },
      { specialty: 'dentistry', diseaseCount: 2 },
    ]);
  });

  test('a specialty groups its diseases by symptom, ignoring spacing', async () => {
    const createKoreanDisease = (name, symptoms) =>
      createDisease(server, { translations: { ko: buildDiseaseTranslation({ name, symptoms }) } });
    const disc = await createKoreanDisease('허리디스크', ['다리 저림', '허리통증']);
    const sprain = await createKoreanDisease('요추 염좌', ['허리 통증']);
    await createDisease(server, { specialty: 'dentistry' });

    const { body } = await guest.get('/v1/encyclopedia/orthopaedics', KOREAN);

    expect(getIds(body.diseases)).toEqual([sprain.id, disc.id]);
    expect(body.symptoms).toEqual([
      { name: '허리 통증', diseaseIds: [sprain.id, disc.id] },
      { name: '다리 저림', diseaseIds: [disc.id] },
    ]);
  });

  test('an unknown specialty is refused', async () => {
    expect((await guest.get('/v1/encyclopedia/astrology')).status).toBe(422);
  });

  test("related articles keep the editor's order", async () => {
    const related = await Promise.all([1, 2, 3].map(() => createArticle(server)));
    const relatedArticleIds = getIds(related).sort().reverse();
    const { id } = await createDisease(server, { relatedArticleIds });

    const { body } = await guest.get(`/v1/diseases/${id}`);

    expect(getIds(body.relatedArticles)).toEqual(relatedArticleIds);
    expect(body.relatedArticleIds).toEqual(relatedArticleIds);
  });

  test('a disease has exactly the fields of its contract', async () => {
    const { id } = await createDisease(server, {
      relatedArticleIds: [(await createArticle(server)).id],
      relatedVideoIds: [(await createVideo(server)).id],
    });

    const { body } = await guest.get(`/v1/diseases/${id}`);

    expect(body).toEqual(libraryEndpoints.getDisease.response.parse(body));
  });

  test('disease terms hold the names and aliases of published diseases in both languages', async () => {
    const { id } = await createDisease(server, {
      translations: {
        ko: buildDiseaseTranslation({ name: '유착성 관절낭염', aliases: ['오십견'] }),
        en: buildDiseaseTranslation({ name: 'Adhesive capsulitis', aliases: ['Frozen shoulder'] }),
      },
    });
    await createDisease(server, { status: 'draft' });

    expect(await listDiseaseTerms(server.db)).toEqual([
      {
        id,
        specialty: 'orthopaedics',
        name: { ko: '유착성 관절낭염', en: 'Adhesive capsulitis' },
        aliases: ['오십견', 'Frozen shoulder'],
      },
    ]);
  });
});

describe('drafts', () => {
  test.each([
    ['/v1/diseases', createDisease],
    ['/v1/articles', createArticle],
    ['/v1/videos', createVideo],
  ])('%s/:id does not find a draft', async (path, createContent) => {
    const { id } = await createContent(server, { status: 'draft' });

    expect((await guest.get(`${path}/${id}`)).status).toBe(404);
  });

  test.each([
    ['/v1/encyclopedia/orthopaedics', 'diseases', createDisease],
    ['/v1/articles', 'items', createArticle],
    ['/v1/articles?featured=true', 'items', createArticle],
    ['/v1/medication-guides', 'items', createArticle],
    ['/v1/videos', 'items', createVideo],
    ['/v1/search?q=knee', 'diseases', createDisease],
    ['/v1/search?q=joint', 'diseasesBySymptom', createDisease],
    ['/v1/search?q=sleep', 'articles', createArticle],
    ['/v1/search?q=hands', 'videos', createVideo],
  ])('%s leaves drafts out of %s', async (path, field, createContent) => {
    const flags = { featured: true, isMedicationGuide: true };
    const published = await createContent(server, flags);
    await createContent(server, { ...flags, status: 'draft' });

    expect(getIds((await guest.get(path)).body[field])).toEqual([published.id]);
  });

  test('a published disease does not reveal related drafts', async () => {
    const article = await createArticle(server, { status: 'draft' });
    const video = await createVideo(server, { status: 'draft' });
    const { id } = await createDisease(server, {
      relatedArticleIds: [article.id],
      relatedVideoIds: [video.id],
    });

    const { body } = await guest.get(`/v1/diseases/${id}`);

    expect(body).toMatchObject({ relatedArticles: [], relatedVideos: [] });
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`${article.id}|${video.id}`));
  });
});

describe('articles and videos', () => {
  const korean = buildArticleTranslation({ title: '잘 자는 법', body: '규칙적으로 자요.' });

  test("an article is served in the request's language", async () => {
    const { id } = await createArticle(server, {
      translations: { ko: korean, en: buildArticleTranslation() },
    });

    expect((await guest.get(`/v1/articles/${id}`, KOREAN)).body).toMatchObject({
      ...korean,
      language: 'ko',
    });
    expect((await guest.get(`/v1/articles/${id}`)).body).toMatchObject({
      title: 'Sleeping well',
      language: 'en',
    });
  });

  test('an article falls back to the language that it has', async () => {
    const { id } = await createArticle(server, { translations: { ko: korean } });

    expect((await guest.get(`/v1/articles/${id}`)).body).toMatchObject({
      ...korean,
      language: 'ko',
    });
  });

  test('an article carries its references and the date of its last edit', async () => {
    const references = ['Example. Sleep. https://example.test/sleep'];
    const updatedAt = new Date('2026-05-02T00:00:00Z');
    const { id } = await createArticle(server, {
      references,
      updatedAt,
      publishedAt: new Date('2026-03-01T00:00:00Z'),
    });

    expect((await guest.get(`/v1/articles/${id}`)).body).toMatchObject({
      references,
      updatedAt: updatedAt.toISOString(),
    });
  });

  test('the featured filter keeps only featured articles', async () => {
    const featured = await createArticle(server, { featured: true });
    await createArticle(server);

    expect(getIds((await guest.get('/v1/articles?featured=true')).body.items)).toEqual([
      featured.id,
    ]);
  });

  test('medication guides are listed with their aliases', async () => {
    const guideAliases = ['타이레놀', 'Paracetamol'];
    const { id } = await createArticle(server, { isMedicationGuide: true, guideAliases });
    await createArticle(server);

    expect((await guest.get('/v1/medication-guides')).body.items).toMatchObject([
      { id, guideAliases },
    ]);
  });

  test.each([
    ['/v1/articles', createArticle],
    ['/v1/videos', createVideo],
  ])('%s pages through items published at the same instant', async (path, createContent) => {
    const publishedAt = server.clock.now();
    const rows = await Promise.all([1, 2, 3].map(() => createContent(server, { publishedAt })));

    const first = (await guest.get(`${path}?limit=2`)).body;
    const second = (await guest.get(`${path}?limit=2&cursor=${first.nextCursor}`)).body;

    expect(getIds([...first.items, ...second.items])).toEqual(getIds(rows).sort().reverse());
    expect(second.nextCursor).toBeUndefined();
  });
});
