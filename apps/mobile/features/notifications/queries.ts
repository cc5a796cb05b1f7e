import { notificationEndpoints } from '@salpim/contract/notifications';
import { MINUTE_MS } from '@salpim/domain/korea-time';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { callApi } from '../../lib/api';
import { CURSOR_PAGINATION, queryClient } from '../../lib/query-client';
import { useUser } from '../../store/session';

const QUERY_KEY = 'notifications';

function invalidateNotifications(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
}

/** Polls while the calling screen is in view. */
export function useUnreadCount(): number {
  const user = useUser();
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey: [QUERY_KEY, user?.id, 'unread-count'],
    queryFn: ({ signal }) => callApi(notificationEndpoints.countUnread, { signal }),
    enabled: isFocused && user !== null && !user.deletionRequestedAt,
    refetchInterval: MINUTE_MS,
  });
  return data?.count ?? 0;
}

export function useNotifications(userId: string) {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [QUERY_KEY, userId, 'list'],
    queryFn: ({ pageParam, signal }) =>
      callApi(notificationEndpoints.list, { query: { cursor: pageParam }, signal }),
  });
}

export function useMarkRead() {
  return useMutation({
    mutationFn: (id: string) => callApi(notificationEndpoints.markRead, { params: { id } }),
    onSuccess: invalidateNotifications,
    // The item simply stays unread; a toast would interrupt the screen that it opened.
    meta: { handlesErrors: true },
  });
}

export function useMarkAllRead() {
  return useMutation({
    mutationFn: () => callApi(notificationEndpoints.markAllRead),
    onSuccess: invalidateNotifications,
  });
}
