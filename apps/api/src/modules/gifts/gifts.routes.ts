import { giftEndpoints } from '@salpim/contract/gifts';
import { defineRoute } from '../../common/route';
import { listActiveGifts } from './gifts.service';
import { listOwnOrders } from './order-lists.service';
import { cancelOwnOrder, redeemGift } from './orders.service';

export const giftRoutes = [
  defineRoute(giftEndpoints.list, ({ db }, { query, language }) =>
    listActiveGifts(db, query, language),
  ),
  defineRoute(giftEndpoints.redeem, (services, { user, params, body, language }) =>
    redeemGift(services, user.id, { ...body, giftId: params.id }, language),
  ),
  defineRoute(giftEndpoints.listMyOrders, ({ db }, { user, query, language }) =>
    listOwnOrders(db, user.id, query, language),
  ),
  defineRoute(giftEndpoints.cancelMyOrder, (services, { user, params, language }) =>
    cancelOwnOrder(services, user.id, params.id, language),
  ),
];
