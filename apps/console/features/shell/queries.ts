import { overviewStaffEndpoints } from '@salpim/contract/overview-staff';
import { useQuery } from '@tanstack/react-query';
import { refreshSession } from '../../lib/api';
import { API_QUERY_FILTER, useApiQuery } from '../../lib/queries';
import { useSessionStore } from '../../store/session';
import { refreshUser } from '../sign-in/session';

const POLL_INTERVAL_MS = 20_000;

export function useQueueCounts() {
  return useApiQuery(
    overviewStaffEndpoints.getQueueCounts,
    {},
    { refetchInterval: POLL_INTERVAL_MS },
  );
}

/** Exchanges the refresh cookie for a session, once for each page load. */
export function useSessionRestore() {
  return useQuery({ queryKey: ['session'], queryFn: refreshSession, staleTime: Infinity });
}

/** Polls the signed-in user, so that the menu follows a change of role. */
export function useCurrentUser() {
  const user = useSessionStore((state) => state.session?.user);
  useQuery({
    queryKey: [...API_QUERY_FILTER.queryKey, 'user', user?.id],
    queryFn: refreshUser,
    enabled: user !== undefined,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return user;
}
