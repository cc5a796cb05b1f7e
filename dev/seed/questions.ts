import type { Services } from '@salpim/api/common/services';

export function seedQuestions(_services: Services): Promise<void> {
  return Promise.resolve();
}
