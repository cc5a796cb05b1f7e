import { useTextParam } from '../../lib/search-params';

/** Returns a wrapper for filter setters, so that a change of filter also closes the open item. */
export function useQueueFilter() {
  const [, setIdParam] = useTextParam('id');
  return <Value>(setFilter: (value: Value) => void) =>
    (value: Value) => {
      setIdParam(undefined);
      setFilter(value);
    };
}
