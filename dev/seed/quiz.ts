import type { Services } from '@salpim/api/common/services';

export function ensureQuizCalendar(_services: Services): Promise<void> {
  return Promise.resolve();
}
