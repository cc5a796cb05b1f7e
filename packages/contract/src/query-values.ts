import { z } from 'zod';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/;

/** A number in a query string. Unlike `z.coerce`, it rejects "", " " and "0x10". */
export function createQueryNumberSchema(schema: z.ZodNumber) {
  return z.preprocess(
    (value: number | string) => (DECIMAL_PATTERN.test(String(value)) ? Number(value) : value),
    schema,
  );
}

/** A list in a query string: clients pass an array, which travels as comma-separated values. */
export function createQueryListSchema<List extends z.ZodType>(schema: List) {
  return z.preprocess(
    (value: z.input<List> | string) => (typeof value === 'string' ? value.split(',') : value),
    schema,
  );
}
