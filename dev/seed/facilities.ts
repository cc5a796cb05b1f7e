import type { Services } from '@salpim/api/common/services';

export function seedFacilities(_services: Services): Promise<void> {
  return Promise.resolve();
}
