import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createListSchema } from './schemas';

export const holidaySchema = z.object({
  date: z.iso.date(),
  /** As gazetted, in Korean, or as an operator entered it. */
  name: z.string(),
});

export const holidayEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/holidays',
    summary: 'List the public holidays from yesterday onwards',
    access: 'public',
    response: createListSchema(holidaySchema),
  }),
};
