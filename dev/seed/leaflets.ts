import type { Services } from '@salpim/api/common/services';

export function seedLeaflets(_services: Services): Promise<void> {
  return Promise.resolve();
}
