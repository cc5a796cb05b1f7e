import fc from 'fast-check';
import { describe, test } from 'vitest';
import { EXPECTED_OUTCOMES, OK } from './access-table';
import { applyMutation, listMutations, passesValidation } from './mutations';
import { expectContractResponse, startRouteHarness } from './route-harness';

// Requests for each route and test. Raise it, and vary PROPERTY_SEED, for a deeper run.
const RUN_COUNT = Number(process.env.ROUTE_RUN_COUNT ?? 8);

const { records, operations, sendRequest } = await startRouteHarness();
const recordIds = [...Object.values(records), ...Object.values(records.callers)]
  .map((record) => record.id)
  .filter(Boolean);

const cases = operations
  .map((operation) => [operation.name, operation, listMutations(operation, recordIds)])
  .filter(([, , mutations]) => mutations.length > 0);

function findAllowedCaller({ name }) {
  const [callerName] = Object.entries(EXPECTED_OUTCOMES[name]).find(
    ([, outcome]) => outcome === OK,
  );
  return records.callers[callerName];
}

async function checkRequest(operation, request) {
  expectContractResponse(
    operation,
    await sendRequest(findAllowedCaller(operation), operation, request),
  );
}

/** Sends a seeded selection of RUN_COUNT distinct mutations. */
async function checkMutations(operation, mutations) {
  const length = Math.min(RUN_COUNT, mutations.length);
  const [selection] = fc.sample(
    fc.shuffledSubarray(mutations, { minLength: length, maxLength: length }),
    1,
  );
  for (const mutation of selection) {
    await checkRequest(operation, applyMutation(operation.sample, mutation)).catch((cause) => {
      throw new Error(`Failed for mutation ${JSON.stringify(mutation).slice(0, 300)}`, { cause });
    });
  }
}

describe.each(cases)('%s', (_name, operation, mutations) => {
  test('handles extreme values that pass validation', () =>
    checkMutations(
      operation,
      mutations.filter((mutation) => passesValidation(operation, mutation)),
    ));

  test('handles invalid values', () =>
    checkMutations(
      operation,
      mutations.filter((mutation) => !passesValidation(operation, mutation)),
    ));

  test('handles arbitrary JSON in any field', () => {
    const arbitraryMutation = fc.record({
      path: fc.constantFrom(...mutations.map(({ path }) => path)),
      value: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
    });
    return fc.assert(
      fc.asyncProperty(arbitraryMutation, (mutation) =>
        checkRequest(operation, applyMutation(operation.sample, mutation)),
      ),
      { numRuns: RUN_COUNT },
    );
  });
});

test.each(operations.map((operation) => [operation.name, operation]))(
  '%s handles malformed headers, an unknown parameter and broken JSON',
  (_name, operation) =>
    checkRequest(operation, {
      params: operation.sample.params,
      query: { ...operation.sample.query, constructor: '\0' },
      headers: {
        'Accept-Language': ';q=,"',
        'Accept-Encoding': ';;q=x',
        Cookie: 'salpim_refresh=%00%',
      },
      body: operation.endpoint.method === 'GET' ? undefined : '['.repeat(20_000),
    }),
);
