import { beforeAll, describe, expect, test } from 'vitest';
import { EXPECTED_OUTCOMES, OK } from './access-table';
import { expectContractResponse, startRouteHarness } from './route-harness';

const { records, operations, sendRequest } = await startRouteHarness();
const { member } = records.callers;
const privateDataPattern = new RegExp(`Private|${member.email}|${member.id}|${records.order.id}`);

test('the access table lists exactly the routes of the API', () => {
  const routeNames = operations.map(({ name }) => name);

  expect(Object.keys(EXPECTED_OUTCOMES).sort()).toEqual(routeNames.sort());
});

describe.each(operations.map((operation) => [operation.name, operation]))(
  '%s',
  (name, operation) => {
    const responses = {};

    beforeAll(async () => {
      for (const [callerName, caller] of Object.entries(records.callers))
        responses[callerName] = await sendRequest(caller, operation, operation.sample);
    });

    test('admits only the expected callers', () => {
      const outcomes = Object.entries(responses).map(([callerName, { status }]) => [
        callerName,
        status < 400 ? OK : status,
      ]);

      expect(Object.fromEntries(outcomes)).toEqual(EXPECTED_OUTCOMES[name]);
    });

    test('responds as the contract declares', () => {
      for (const response of Object.values(responses)) expectContractResponse(operation, response);
    });

    test("shows a member's private data only to that member and operators", () => {
      const { member, operator, ...otherResponses } = responses;

      expect(JSON.stringify(otherResponses)).not.toMatch(privateDataPattern);
    });
  },
);
