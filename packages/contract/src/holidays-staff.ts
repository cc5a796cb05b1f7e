import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import { holidaySchema } from './holidays';
import {
  createListSchema,
  createTextSchema,
  dateSchema,
  okSchema,
  pageQuerySchema,
  searchTextSchema,
} from './schemas';

export const HOLIDAY_SOURCES = ['gazette', 'operator'] as const;

const staffHolidaySchema = holidaySchema.extend({ source: z.enum(HOLIDAY_SOURCES) });
export type StaffHoliday = z.output<typeof staffHolidaySchema>;

export const holidayInputSchema = z.object({
  date: dateSchema,
  name: createTextSchema({ min: 1, max: 50 }),
});
export type HolidayInput = z.output<typeof holidayInputSchema>;

const holidayQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional(),
  /** The first date to list. Defaults to today. */
  from: dateSchema.optional(),
});
export type HolidayQuery = z.output<typeof holidayQuerySchema>;

export const holidayErrors = defineErrors({
  holiday_exists: {
    status: 409,
    ko: '이미 공휴일로 등록된 날짜예요.',
    en: 'This date is already a holiday.',
  },
});

export const holidayStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/holidays',
    summary: 'List public holidays by date',
    access: 'operator',
    query: holidayQuerySchema,
    response: createListSchema(staffHolidaySchema),
  }),
  add: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/holidays',
    summary: 'Add a public holiday',
    access: 'operator',
    body: holidayInputSchema,
    response: staffHolidaySchema,
    status: 201,
  }),
  remove: defineEndpoint({
    method: 'DELETE',
    path: '/v1/staff/holidays/:date',
    summary: 'Remove a public holiday',
    access: 'operator',
    params: z.object({ date: dateSchema }),
    response: okSchema,
  }),
};
