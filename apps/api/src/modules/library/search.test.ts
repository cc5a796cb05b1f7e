import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildArticleTranslation,
  buildDiseaseTranslation,
  createArticle,
  createDisease,
  createVideo,
} from '../../../test/library';
import { startServerForFile } from '../../../test/vitest-server';

const server = await startServerForFile();

const DISEASES = [
  {
    ko: { name: '감기', aliases: ['상기도 감염'], symptoms: ['콧물', '기침'] },
    en: { name: 'Common cold', aliases: ['Cold'], symptoms: ['Runny nose', 'Cough'] },
  },
  {
    ko: { name: '인플루엔자', aliases: ['독감'], symptoms: ['열', '기침', '두통'] },
    en: { name: 'Influenza', aliases: ['Flu'], symptoms: ['Fever', 'Cough', 'Headache'] },
  },
  { ko: { name: '역류성 식도염' }, en: { name: 'Acid reflux' } },
  { ko: { name: '허리디스크' }, en: { name: 'Slipped disc' } },
  { en: { name: 'Cold sore' } },
  { en: { name: 'Chest cold' } },
  { en: { name: 'Athlete’s foot' } },
];

for (const { ko, en } of DISEASES) {
  await createDisease(server, {
    translations: { ko: ko && buildDiseaseTranslation(ko), en: buildDiseaseTranslation(en) },
  });
}

const search = (text, headers?) =>
  server.guest.get(`/v1/search?q=${encodeURIComponent(text)}`, headers);
const getNames = (diseases) => diseases.map((disease) => disease.name);

test.each([
  ['a two-syllable Korean name', '감기', 'Common cold'],
  ['two syllables inside a name', '식도', 'Acid reflux'],
  ['a Korean name followed by a stop word', '감기 증상', 'Common cold'],
  ['an English name among stop words', 'symptoms of flu', 'Influenza'],
  ['an alias', '독감', 'Influenza'],
  ['a name typed without its space', '역류성식도염', 'Acid reflux'],
  ['a name typed with an extra space', '허리 디스크', 'Slipped disc'],
  ['decomposed Hangul', '감기'.normalize('NFD'), 'Common cold'],
  ['the start of an English word only', 'FLU', 'Influenza'],
  ['a name typed with a straight apostrophe', "athlete's foot", 'Athlete’s foot'],
  ['a name typed without its apostrophe', 'athletes foot', 'Athlete’s foot'],
])('search finds %s', async (_description, text, expectedName) => {
  expect(getNames((await search(text)).body.diseases)).toEqual([expectedName]);
});

test('an English search is answered in Korean for a Korean reader', async () => {
  const { body } = await search('reflux', { 'Accept-Language': 'ko' });

  expect(getNames(body.diseases)).toEqual(['역류성 식도염']);
});

test('an exact name ranks above a prefix, and a prefix above another match', async () => {
  expect(getNames((await search('cold')).body.diseases)).toEqual([
    'Common cold',
    'Cold sore',
    'Chest cold',
  ]);
});

test('a symptom finds its diseases, and is listed first in each', async () => {
  expect((await search('cough')).body.diseasesBySymptom).toMatchObject([
    { name: 'Common cold', symptoms: ['Cough', 'Runny nose'] },
    { name: 'Influenza', symptoms: ['Cough', 'Fever', 'Headache'] },
  ]);
});

test('several symptoms find the diseases that have them all', async () => {
  expect(getNames((await search('기침, 두통')).body.diseasesBySymptom)).toEqual(['Influenza']);
});

test.each(['headaches', '머리가 아파요', '머리아플 때', '발열'])(
  'the everyday wording %j finds its symptom',
  async (text) => {
    expect(getNames((await search(text)).body.diseasesBySymptom)).toEqual(['Influenza']);
  },
);

test.each(['배가 아플 때', '무릎이 아픈 이유', 'Signs of a stroke', '수면의 원인과 치료'])(
  'an article titled %j is found by that title',
  async (title) => {
    const { id } = await createArticle(server, {
      translations: { ko: buildArticleTranslation({ title }) },
    });

    expect((await search(title)).body.articles).toMatchObject([{ id }]);
  },
);

test.each(['sleeping', 'habits', '타이레놀'])(
  'an article is found by its title, summary or guide alias: %s',
  async (text) => {
    const { id } = await createArticle(server, { guideAliases: ['타이레놀'] });

    expect((await search(text)).body.articles).toContainEqual(expect.objectContaining({ id }));
  },
);

test.each(['washing', 'soap', '위생'])(
  'a video is found by its title, description or tag: %s',
  async (text) => {
    const { id } = await createVideo(server, { tags: ['위생'] });

    expect((await search(text)).body.videos).toContainEqual(expect.objectContaining({ id }));
  },
);

test.each(['', '%', '_', '.*', '","', '\\', '(['])('%j matches nothing', async (text) => {
  expect((await search(text)).body).toEqual({
    diseases: [],
    diseasesBySymptom: [],
    articles: [],
    videos: [],
  });
});

test('any printable text is a valid search', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(
        fc.string({ unit: 'grapheme', maxLength: 12 }),
        fc.string({ maxLength: 100, size: 'max' }),
      ),
      async (text) => {
        expect((await search(text)).status).toBe(200);
      },
    ),
    { numRuns: 30 },
  );
});

test('text over 100 characters is refused', async () => {
  expect((await search('가'.repeat(101))).status).toBe(422);
});
