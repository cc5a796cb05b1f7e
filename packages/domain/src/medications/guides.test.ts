import { expect, test } from 'vitest';
import { buildMedication } from '../../test/medications';
import { findSharedIngredients, matchGuides } from './guides';

const guide = { guideAliases: ['아세트아미노펜', 'Tylenol ER'] };
const product = { id: '1', ingredients: ['아세트아미노펜'] };

test.each([
  ['an alias, ignoring case and spacing', { name: 'tylenolER' }, [guide]],
  ['a product’s ingredient', { name: '감기약', product }, [guide]],
  ['no part of an alias', { name: 'Tylenol' }, []],
  ['no name that contains an alias', { name: 'Tylenol ER Plus' }, []],
])('a guide matches %s', (_name, fields, expected) => {
  expect(matchGuides(buildMedication(fields), [guide])).toEqual(expected);
});

test.each([
  ['another product', { product }, 1],
  ['a medicine typed as that ingredient', { name: '아세트아미노펜' }, 1],
  ['no paused medicine', { product, active: false }, 0],
  ['no finished course', { product, endDate: '2027-03-01' }, 0],
])('an ingredient is shared with %s', (_name, fields, expectedCount) => {
  const medications = [buildMedication({ product }), buildMedication(fields)];

  expect(findSharedIngredients(medications, '2027-03-02')).toHaveLength(expectedCount);
});
