import { questionEndpoints } from '@salpim/contract/questions';
import { callApi } from './api';
import { createSearchCall } from './search-api';

jest.mock('./api', () => ({ callApi: jest.fn(async () => ({ items: ['match'] })) }));

const searchQuestions = createSearchCall(questionEndpoints.list, { items: [] });

beforeEach(() => jest.clearAllMocks());

test.each([
  ['no letter or digit', '%'],
  ['101 characters', '가'.repeat(101)],
])('text with %s gives no results and sends no request', async (_description, q) => {
  expect(await searchQuestions({ query: { q } })).toEqual({ items: [] });
  expect(callApi).not.toHaveBeenCalled();
});

test.each(['', '50%', 'ㄷ'])('"%s" is sent to the server', async (q) => {
  expect(await searchQuestions({ query: { q } })).toEqual({ items: ['match'] });
});
