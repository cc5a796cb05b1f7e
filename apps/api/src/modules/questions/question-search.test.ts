import { describe, expect, test } from 'vitest';
import {
  createAnsweredQuestion,
  createOpenQuestion,
  listIds,
  QUESTION_INPUT,
} from '../../../test/questions';
import { startServerForFile, startServerForTest } from '../../../test/vitest-server';
import { questions } from '../../db/schema/questions';
import { toQuestionTsvector } from './question-text.service';

const server = await startServerForFile();
const headache = await createAnsweredQuestion(server, {
  specialty: 'neurology',
  title: '아침마다 두통이 심해요',
  body: '고혈압약과 비타민D를 먹는데 허리 통증과 미열도 있어요.',
});
const rash = await createAnsweredQuestion(server);
const scalp = await createAnsweredQuestion(server, {
  title: 'Itchy scalp in winter',
  body: 'My scalp flakes whenever the heating is on.',
});
await createOpenQuestion(server, { title: '답변 없는 두통 질문' });

describe('the public list', () => {
  test('has answered questions only, most recently answered first', async () => {
    expect(await listIds(server.guest, '/v1/questions')).toEqual([scalp.id, rash.id, headache.id]);
  });

  test('filters by specialty', async () => {
    expect(await listIds(server.guest, '/v1/questions', { specialty: 'neurology' })).toEqual([
      headache.id,
    ]);
  });

  test.each([
    ['/v1/questions?cursor=broken', 'cursor'],
    ['/v1/questions?q=%00', 'q'],
    ['/v1/questions/not-an-id', 'id'],
  ])('%s names the field %s', async (path, field) => {
    const { status, body } = await server.guest.get(path);

    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  });
});

describe('search', () => {
  test.each([
    '두통',
    '두통'.normalize('NFD'),
    '혈압',
    '고혈압',
    '열',
    '허리통증',
    '두통 허리',
    '비타민 d',
  ])('finds Korean text by "%s"', async (q) => {
    expect(await listIds(server.guest, '/v1/questions', { q })).toEqual([headache.id]);
  });

  test.each(['rash', 'RASH', 'fore', 'night itchy', "'rash' & !"])(
    'finds English text by "%s"',
    async (q) => {
      expect(await listIds(server.guest, '/v1/questions', { q })).toEqual([rash.id]);
    },
  );

  test.each(['치통', '두통 rash', '치통%', 'ㄷ', 'specialty:neurology'])(
    'finds nothing for "%s"',
    async (q) => {
      expect(await listIds(server.guest, '/v1/questions', { q })).toEqual([]);
    },
  );

  test.each(['%', '_', '\\', '?!'])('refuses "%s" and names the field', async (q) => {
    const response = await server.guest.get(`/v1/questions?q=${encodeURIComponent(q)}`);

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.error.fields)).toEqual(['q']);
  });

  test('combines with the specialty', async () => {
    expect(
      await listIds(server.guest, '/v1/questions', { q: '두통', specialty: 'dermatology' }),
    ).toEqual([]);
    expect(
      await listIds(server.guest, '/v1/questions', { q: '두통', specialty: 'neurology' }),
    ).toEqual([headache.id]);
  });

  test('pages in order through dense and sparse matches', async () => {
    const ownServer = await startServerForTest();
    const matchIndexes = [1599, 1598, 1597, 1596, 1595, 700, 3, 0];
    const rows = Array.from({ length: 1600 }, (_, index) => {
      const text = {
        ...QUESTION_INPUT,
        title: `${matchIndexes.includes(index) ? '습진' : '기타'} ${index}`,
      };
      const time = new Date(Date.UTC(2026, 0, 1, 0, index));
      return {
        ...text,
        searchTokens: toQuestionTsvector(text),
        status: 'answered',
        createdAt: time,
        approvedAt: time,
        answeredAt: time,
      };
    });
    await ownServer.db.insert(questions).values(rows);

    const titles = [];
    let cursor = '';
    do {
      const { body } = await ownServer.guest.get(`/v1/questions?q=습진&limit=2&cursor=${cursor}`);
      titles.push(...body.items.map((item) => item.title));
      cursor = body.nextCursor;
    } while (cursor);

    expect(titles).toEqual(matchIndexes.map((index) => `습진 ${index}`));
  });
});

describe('similar questions', () => {
  const listSimilarIds = (title: string) =>
    listIds(server.guest, '/v1/questions/similar', { title });

  test('ignore Korean particles and unanswered questions', async () => {
    expect(await listSimilarIds('두통은 어느 병원에 가나요')).toEqual([headache.id]);
  });

  test('prefer titles that share two keywords', async () => {
    expect(await listSimilarIds('Rashes that itch at night')).toEqual([rash.id]);
  });

  test('are not suggested for filler words', async () => {
    expect(await listSimilarIds('너무 심해요 on my')).toEqual([]);
  });
});
