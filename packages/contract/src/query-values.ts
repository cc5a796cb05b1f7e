import { z } from 'zod';
import { instantSchema } from './schemas';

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

/** An ISO instant in a query string. Seconds are optional, and an unescaped "+" arrives as a space. */
export const queryInstantSchema = z
  .string()
  .overwrite((text) =>
    text.replace(/ (?=\d\d:\d\d$)/, '+').replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'),
  )
  .pipe(instantSchema)
  .meta({ format: 'date-time' });
