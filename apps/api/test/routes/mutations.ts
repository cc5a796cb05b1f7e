import { formatParameter } from './route-harness';

const WRONG_VALUES = [
  undefined,
  null,
  true,
  0.5,
  '',
  'text',
  'a\0b',
  '\ud800',
  'x'.repeat(5000),
  [],
  [null],
  {},
];
const NUMBERS = [
  0,
  -1,
  1,
  1e-320,
  32_768,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  1e308,
];
const TEXTS = [
  '%',
  '\\',
  `'"&|!():*<->`,
  '[(?{',
  '\u200b',
  '\r\n=1',
  'ㄱ',
  'İß',
  '0',
  '999999999',
  '__proto__',
  'constructor',
];
const DATES = ['0000-01-01', '1900-01-01', '2027-02-30', '2199-12-31', '9999-12-31'];
const INSTANTS = DATES.flatMap((date) => [
  `${date}T00:00:00+23:59`,
  `${date}T23:59:59.999Z`,
  `${date}T23:59:59.${'9'.repeat(200)}Z`,
]);
const UNKNOWN_ID = 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF';
const BOUNDING_BOXES = ['-180,-90,180,90', '0,0,0,0', '127,38,126,37', '1e308,0,1e308,0', ',,,'];

const CURSORS = [...INSTANTS, ...DATES, ...NUMBERS, '\ud800', null]
  .flatMap((value) => [[value], [value, UNKNOWN_ID], [value, 1], ['text', value]])
  .map((values) => Buffer.from(JSON.stringify(values)).toString('base64url'));

/** Distinct four-byte characters, which neither compress nor collapse into one search token. */
function buildWideText(length: number): string {
  return Array.from({ length }, (_, index) =>
    String.fromCodePoint(0x20000 + ((index * 7919) % 40_000)),
  ).join('');
}

function listStringValues({ format, minLength = 0, maxLength = 3000 }, recordIds: string[]) {
  if (format === 'uuid') return [UNKNOWN_ID, ...recordIds];
  if (format === 'date') return DATES;
  if (format === 'date-time') return INSTANTS;
  return [
    ...TEXTS.map((text) => text.padEnd(minLength, text)),
    'a'.repeat(maxLength),
    'a'.repeat(maxLength + 1),
    buildWideText(Math.min(maxLength, 1000)),
  ];
}

function listExtremeValues(schema, name, sample, recordIds: string[]) {
  if (name === 'cursor') return CURSORS;
  if (name === 'bbox') return BOUNDING_BOXES;
  if (schema.enum) return schema.enum;
  const { minimum = 0, maximum = 0, maxItems = 1000 } = schema;
  switch ([schema.type].flat()[0]) {
    case 'string':
      return listStringValues(schema, recordIds);
    case 'integer':
    case 'number':
      return [...NUMBERS, minimum, minimum - 1, maximum, maximum + 1];
    case 'array':
      return [2, maxItems, maxItems + 1].map((length) => Array(length).fill(sample?.[0] ?? 'text'));
    default:
      return [false];
  }
}

function listFieldMutations(schema, path, sample, recordIds: string[]) {
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants)
    return variants.flatMap((variant) => listFieldMutations(variant, path, sample, recordIds));

  const values = new Set([
    ...WRONG_VALUES,
    ...listExtremeValues(schema, path.at(-1), sample, recordIds),
  ]);
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    ...Array.from(values, (value) => ({ path, value })),
    ...children.flatMap(([key, child]) =>
      listFieldMutations(child, [...path, key], sample?.[key], recordIds),
    ),
  ];
}

/** Lists wrong and extreme values for every field that the OpenAPI operation describes. */
export function listMutations({ description, sample }, recordIds: string[]) {
  const bodySchema = description.requestBody?.content['application/json']?.schema;
  const parameterMutations = (description.parameters ?? []).flatMap(
    ({ name, schema, in: location }) => {
      const part = location === 'path' ? 'params' : 'query';
      return listFieldMutations(schema, [part, name], sample[part]?.[name], recordIds);
    },
  );
  if (!bodySchema) return parameterMutations;
  return [
    ...parameterMutations,
    ...listFieldMutations(bodySchema, ['body'], sample.body, recordIds),
  ];
}

/** Returns a copy of `target` that has `value` at `path`. */
export function applyMutation(target, { path: [key, ...path], value }) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(target ?? [])] : { ...target };
  copy[key] = applyMutation(copy[key], { path, value });
  return copy;
}

/** Tells whether the mutated request passes validation, and so reaches the route's service. */
export function passesValidation({ endpoint, sample }, mutation): boolean {
  const [part, name] = mutation.path;
  const input = applyMutation(sample, mutation)[part];
  if (part !== 'body' && input[name] !== undefined) input[name] = formatParameter(input[name]);
  return endpoint[part].safeParse(input).success;
}
