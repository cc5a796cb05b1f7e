import type { Services } from '@salpim/api/common/services';

export function seedLibrary(_services: Services): Promise<void> {
  return Promise.resolve();
}
