import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findTextFlags } from './moderation-flags';

const listFlaggedParts = (text: string) =>
  findTextFlags(text).map(({ kind, start, end }) => [kind, text.slice(start, end)]);

const FLAGGED_SAMPLES = [
  ['phone', '010-2345-6789'],
  ['phone', '010-1234-5678'],
  ['phone', '01012345678'],
  ['phone', '010 1234 5678'],
  ['phone', '010.1234.5678'],
  ['phone', '０１０－１２３４－５６７８'],
  ['phone', '02-123-4567'],
  ['phone', '031-787-7114'],
  ['phone', '+82 10 1234 5678'],
  ['phone', '1588-1234'],
  ['link', 'https://example.com/rash?page=1'],
  ['link', 'www.example.co.kr'],
  ['link', 'example.com'],
  ['email', 'haneul@example.com'],
  ['resident-number', '900101-1234567'],
  ['resident-number', '9001012234567'],
  ['resident-number', '900101-2******'],
];

test.each(FLAGGED_SAMPLES)('flags a %s written as %s, with a particle attached', (kind, text) => {
  expect(listFlaggedParts(`연락은 ${text}으로 주세요`)).toEqual([[kind, text]]);
});

test.each([
  '혈압이 120/80이에요',
  '타이레놀 500mg을 먹었어요',
  '체온 38.5도, 맥박 110',
  '2026-01-08부터, 2026.01.08에도, 20260108',
  '08:00 12:30 18:00',
  '혈당 110 145 132 128',
  '0.025% 연고를 0.5-1.0g',
  'I eat 1600-1800 kcal a day',
  '하루 1600-1800칼로리',
  'on 02/03/2026 and 02-03-2026',
  '백혈구 11000, 혈소판 250000',
])('does not flag "%s"', (text) => {
  expect(findTextFlags(text)).toEqual([]);
});

test('no blood pressure or dose is flagged', () => {
  const pressureArbitrary = fc
    .tuple(fc.integer({ min: 70, max: 250 }), fc.integer({ min: 40, max: 150 }))
    .map((values) => values.join('/'));
  const doseArbitrary = fc.integer({ min: 1, max: 5000 }).map((dose) => `${dose}mg`);
  fc.assert(
    fc.property(
      fc.array(fc.oneof(pressureArbitrary, doseArbitrary)),
      fc.constantFrom(' ', ', '),
      (readings, separator) => {
        expect(findTextFlags(readings.join(separator))).toEqual([]);
      },
    ),
  );
});

test('positions select every flagged part, in order, whatever text separates them', () => {
  const separatorArbitrary = fc.constantFrom(' 그리고 ', ' 😷😷 ', '\n', ' or ');
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...FLAGGED_SAMPLES), { maxLength: 4 }),
      separatorArbitrary,
      (samples, separator) => {
        const text = samples.map(([, part]) => separator + part).join('');
        expect(listFlaggedParts(text)).toEqual(samples);
      },
    ),
  );
});
