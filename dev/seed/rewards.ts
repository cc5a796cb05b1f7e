import type { Services } from '@salpim/api/common/services';

export function seedRewards(_services: Services): Promise<void> {
  return Promise.resolve();
}
