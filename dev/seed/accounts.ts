import type { Services } from '@salpim/api/common/services';

export function seedAccounts(_services: Services): Promise<void> {
  return Promise.resolve();
}
