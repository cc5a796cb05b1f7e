import { articleInputSchema, diseaseInputSchema } from '@salpim/contract/library-inputs';
import { quizItemInputSchema } from '@salpim/contract/quiz-staff';
import { describe, expect, test } from 'vitest';
import { STARTER_LIBRARY } from './starter-library';

const { articles, diseases, quizItems } = STARTER_LIBRARY;

const REFERENCE_PATTERN = /^.+\. .+[.?] https?:\/\/\S+$/;
const HANGUL_PATTERN = /\p{Script=Hangul}/u;

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function countSeekCareItems({ seekCare }) {
  return [seekCare.routine.length, seekCare.today.length, seekCare.emergency.length];
}

describe.each([
  { kind: 'diseases', entries: diseases, minimumCount: 50 },
  { kind: 'articles', entries: articles, minimumCount: 14 },
  { kind: 'quiz items', entries: quizItems, minimumCount: 64 },
])('$kind', ({ entries, minimumCount }) => {
  test(`there are at least ${minimumCount}`, () => {
    expect(entries.length).toBeGreaterThanOrEqual(minimumCount);
  });

  test('slugs are unique', () => {
    expect(findDuplicates(entries.map((entry) => entry.slug))).toEqual([]);
  });

  test('every entry has a Korean and an English translation', () => {
    for (const {
      slug,
      translations: { ko, en },
    } of entries) {
      expect(ko.name ?? ko.title ?? ko.question, slug).toMatch(HANGUL_PATTERN);
      expect(en.name ?? en.title ?? en.question, slug).not.toMatch(HANGUL_PATTERN);
    }
  });

  test('every entry has references with a publisher, title and URL', () => {
    for (const { slug, references } of entries) {
      expect(references, slug).not.toEqual([]);
      for (const reference of references) expect(reference, slug).toMatch(REFERENCE_PATTERN);
    }
  });
});

describe('disease content', () => {
  test('every disease passes the staff input schema', () => {
    for (const disease of diseases) {
      expect(diseaseInputSchema.safeParse(disease).error, disease.slug).toBeUndefined();
    }
  });

  test('at least 16 specialties are covered', () => {
    expect(new Set(diseases.map((disease) => disease.specialty)).size).toBeGreaterThanOrEqual(16);
  });

  test('every related article exists', () => {
    const relatedSlugs = diseases.flatMap((disease) => disease.relatedArticleSlugs);

    expect(articles.map((article) => article.slug)).toEqual(expect.arrayContaining(relatedSlugs));
  });

  test.each(['ko', 'en'])('a name or alias in %s identifies one disease', (language) => {
    const terms = diseases.flatMap(({ translations }) => [
      translations[language].name,
      ...translations[language].aliases,
    ]);

    expect(findDuplicates(terms.map((term) => term.toLowerCase()))).toEqual([]);
  });

  test('symptom labels map one-to-one between the languages', () => {
    const labelPairs = new Set(
      diseases.flatMap(({ translations: { ko, en } }) =>
        ko.symptoms.map((label, index) => `${label}|${en.symptoms[index]}`),
      ),
    );

    expect(findDuplicates([...labelPairs].flatMap((pair) => pair.split('|')))).toEqual([]);
  });

  test('each care level has the same item count in both languages', () => {
    for (const { slug, translations } of diseases) {
      expect(countSeekCareItems(translations.en), slug).toEqual(
        countSeekCareItems(translations.ko),
      );
    }
  });
});

describe('article content', () => {
  test('every article passes the staff input schema', () => {
    for (const article of articles) {
      expect(articleInputSchema.safeParse(article).error, article.slug).toBeUndefined();
    }
  });

  test('at least four articles are featured', () => {
    expect(articles.filter((article) => article.featured).length).toBeGreaterThanOrEqual(4);
  });

  test('there are at least three general medication guides', () => {
    const generalGuides = articles.filter(
      (article) => article.isMedicationGuide && article.guideAliases.length === 0,
    );

    expect(generalGuides.length).toBeGreaterThanOrEqual(3);
  });

  test('an alias identifies one medication guide', () => {
    const aliases = articles.flatMap((article) => article.guideAliases);

    expect(findDuplicates(aliases.map((alias) => alias.toLowerCase()))).toEqual([]);
  });
});

describe('quiz content', () => {
  test('every item passes the staff input schema', () => {
    for (const { slug, translations, ...fields } of quizItems) {
      const input = { ...fields, ...translations.ko, translation: translations.en };

      expect(quizItemInputSchema.safeParse(input).error, slug).toBeUndefined();
    }
  });

  test.each([2, 3, 4])(
    'correctIndex is evenly spread over items with %i choices',
    (choiceCount) => {
      const items = quizItems.filter((item) => item.translations.ko.choices.length === choiceCount);

      for (let index = 0; index < choiceCount; index++) {
        const frequency = items.filter((item) => item.correctIndex === index).length / items.length;
        expect(Math.abs(frequency - 1 / choiceCount), `index ${index}`).toBeLessThan(0.1);
      }
    },
  );

  test.each(['ko', 'en'])(
    'the longest choice in %s scores no better than a random one',
    (language) => {
      let longestChoiceScore = 0;
      let randomChoiceScore = 0;
      for (const { correctIndex, translations } of quizItems) {
        const lengths = translations[language].choices.map((choice) => choice.length);
        const maxLength = Math.max(...lengths);
        const tieCount = lengths.filter((length) => length === maxLength).length;
        if (lengths[correctIndex] === maxLength) longestChoiceScore += 1 / tieCount;
        randomChoiceScore += 1 / lengths.length;
      }

      expect(longestChoiceScore).toBeLessThanOrEqual(randomChoiceScore);
    },
  );
});
