import { expect, test } from 'vitest';
import {
  buildContext,
  buildLog,
  buildLogs,
  buildMedication,
  toSeoulInstant,
} from '../../test/medications';
import { forecastSupply } from './supply';

const supply = { unitCount: 5, unitsPerDose: 0.5, countedAt: toSeoulInstant('2027-03-02T12:00') };

test('only doses taken after the count reduce the supply', () => {
  const medication = buildMedication({ supply });
  const logs = [
    ...buildLogs(medication, '2027-03-01', '2027-03-05'),
    buildLog(medication, '2027-03-06T08:00', { status: 'skipped' }),
  ];

  expect(forecastSupply(medication, buildContext('2027-03-07T07:00', logs))).toEqual({
    remainingUnits: 3.5,
    runOutDate: '2027-03-14',
    isLow: true,
  });
});

test('a course that ends before its supply needs no refill', () => {
  const course = buildMedication({ supply, endDate: '2027-03-12' });

  expect(forecastSupply(course, buildContext('2027-03-02T12:00')).runOutDate).toBeNull();
});
