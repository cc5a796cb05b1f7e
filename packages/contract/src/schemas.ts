import { LANGUAGES } from '@salpim/domain/language';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { countCharacters, normalizeText } from '@salpim/domain/text';
import { z } from 'zod';
import { describeMaximum, describeMinimum, withMessage } from './validation';

export interface LengthRange {
  min: number;
  max: number;
}

/** User text: trimmed, NFC-normalised and measured in code points. */
export function createTextSchema({ min, max }: LengthRange) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCharacters(text) >= min, withMessage(describeMinimum('string', min)))
    .refine((text) => countCharacters(text) <= max, withMessage(describeMaximum('string', max)))
    .meta({ minLength: min, maxLength: max });
}

export function createListSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

const SUPPORTED_YEAR_PATTERN = /^(19|20|21)/;
const UNSUPPORTED_YEAR = withMessage({
  ko: '1900년부터 2199년 사이여야 해요.',
  en: 'The year must be between 1900 and 2199.',
});

export const dateSchema = z.iso
  .date()
  .refine((date) => SUPPORTED_YEAR_PATTERN.test(date), UNSUPPORTED_YEAR);
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((instant) => SUPPORTED_YEAR_PATTERN.test(instant), UNSUPPORTED_YEAR);

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Facility ids are short decimal strings, because 200 UUIDs would not compress. */
export const facilityIdSchema = z.string().regex(/^\d{1,9}$/);

export const languageSchema = z.enum(LANGUAGES);
export const specialtySchema = z.enum(SPECIALTIES);
export const searchTextSchema = createTextSchema({ min: 0, max: 100 });
export const webUrlSchema = z.url({ protocol: /^https?$/ }).max(2000);
export const okSchema = z.object({ ok: z.literal(true) });

/** A query flag: clients pass a boolean, which travels as "true" or "false". */
export const flagSchema = z.union([
  z.boolean(),
  z.stringbool({ truthy: ['true'], falsy: ['false'] }),
]);

export const pageQuerySchema = z.object({
  cursor: z.string().max(600).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
});
export type PageQuery = z.output<typeof pageQuerySchema>;
