import type { Services } from '../../common/services';

export function loadStarterContent(_services: Services): Promise<void> {
  return Promise.resolve();
}
