import type { Services } from '../common/services';

export function startJobs(_services: Services) {
  return Promise.resolve({ stop: () => Promise.resolve() });
}
