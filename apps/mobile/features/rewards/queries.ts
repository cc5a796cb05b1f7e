import { giftEndpoints, type Gift } from '@salpim/contract/gifts';
import { pointEndpoints } from '@salpim/contract/points';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { callApi } from '../../lib/api';
import { useLanguage } from '../../lib/i18n';
import { keepOffline } from '../../lib/offline-cache';
import { CURSOR_PAGINATION, queryClient } from '../../lib/query-client';
import { createUuid } from '../../lib/uuid';
import { refreshUser } from '../account/queries';

const ROOT_KEY = 'rewards';

/** Reloads the balance, the history, the orders and the stock. */
export function refreshPoints(): void {
  void refreshUser();
  void queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}

export function useGifts() {
  return useInfiniteQuery({
    queryKey: [ROOT_KEY, 'gifts', useLanguage()],
    queryFn: ({ pageParam }) => callApi(giftEndpoints.list, { query: { cursor: pageParam } }),
    ...CURSOR_PAGINATION,
    ...keepOffline('details'),
  });
}

export function useMyOrders() {
  return useInfiniteQuery({
    queryKey: [ROOT_KEY, 'orders', useLanguage()],
    queryFn: ({ pageParam }) =>
      callApi(giftEndpoints.listMyOrders, { query: { cursor: pageParam } }),
    ...CURSOR_PAGINATION,
  });
}

export function usePointHistory() {
  return useInfiniteQuery({
    queryKey: [ROOT_KEY, 'history'],
    queryFn: ({ pageParam }) => callApi(pointEndpoints.listMine, { query: { cursor: pageParam } }),
    ...CURSOR_PAGINATION,
  });
}

/** Keys by gift id. A key is reused until its request succeeds, so a lost reply makes one order. */
const idempotencyKeys = new Map<string, string>();

async function redeemGift(gift: Gift): Promise<void> {
  const idempotencyKey = idempotencyKeys.get(gift.id) ?? createUuid();
  idempotencyKeys.set(gift.id, idempotencyKey);
  await callApi(giftEndpoints.redeem, {
    params: { id: gift.id },
    body: { idempotencyKey, maxCost: gift.cost },
  });
  idempotencyKeys.delete(gift.id);
}

export function useRedeemGift() {
  return useMutation({ mutationFn: redeemGift, onSettled: refreshPoints });
}

export function useCancelOrder() {
  return useMutation({
    mutationFn: (id: string) => callApi(giftEndpoints.cancelMyOrder, { params: { id } }),
    onSettled: refreshPoints,
  });
}
