import type { Services } from '@salpim/api/common/services';

export function seedMedications(_services: Services): Promise<void> {
  return Promise.resolve();
}
