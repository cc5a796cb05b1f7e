import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from './korea-time';
import { getCurrentStatus, getNextStatus, isOverdue, QUESTION_STATUSES } from './question';

const createdAt = new Date('2026-05-01T00:00:00Z');
const getTimeAfter = (durationMs: number) => new Date(createdAt.getTime() + durationMs);
const eventArbitrary = fc.constantFrom('approve', 'reject', 'answer', 'hideLastAnswer', 'close');

function applyEvents(initialStatus, events) {
  return events.reduce(
    (status, event) => getNextStatus({ status, createdAt }, event, createdAt) ?? status,
    initialStatus,
  );
}

test('no sequence of events opens or answers a question without approval', () => {
  fc.assert(
    fc.property(fc.array(eventArbitrary.filter((event) => event !== 'approve')), (events) => {
      expect(['pending', 'rejected', 'closed']).toContain(applyEvents('pending', events));
    }),
  );
});

test('closed and rejected are final', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('closed', 'rejected'),
      fc.array(eventArbitrary),
      (status, events) => {
        expect(applyEvents(status, events)).toBe(status);
      },
    ),
  );
});

test('no event applies from 30 days after asking', () => {
  const ageArbitrary = fc.integer({ min: 30 * DAY_MS, max: 400 * DAY_MS });
  fc.assert(
    fc.property(
      fc.constantFrom(...QUESTION_STATUSES),
      eventArbitrary,
      ageArbitrary,
      (status, event, ageMs) => {
        expect(getNextStatus({ status, createdAt }, event, getTimeAfter(ageMs))).toBeUndefined();
      },
    ),
  );
});

test.each([
  ['open', 30 * DAY_MS - 1, 'open'],
  ['open', 30 * DAY_MS, 'closed'],
  ['answered', 30 * DAY_MS, 'closed'],
  ['rejected', 30 * DAY_MS, 'rejected'],
])('a stored status of %s after %i ms reads as %s', (status, ageMs, expected) => {
  expect(getCurrentStatus({ status, createdAt }, getTimeAfter(ageMs))).toBe(expected);
});

test.each([
  ['open', 72 * HOUR_MS - 1, false],
  ['open', 72 * HOUR_MS, true],
  ['answered', 72 * HOUR_MS, false],
  ['open', 30 * DAY_MS, false],
])('isOverdue for %s after %i ms is %s', (status, ageMs, expected) => {
  expect(isOverdue({ status, createdAt }, getTimeAfter(ageMs))).toBe(expected);
});
