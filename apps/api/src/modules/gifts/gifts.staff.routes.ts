import { giftStaffEndpoints } from '@salpim/contract/gifts-staff';
import { defineRoute, OK } from '../../common/route';
import { createGift, listStaffGifts, updateGift } from './gifts.service';
import { listStaffOrders } from './order-lists.service';
import { decideOrder } from './orders.service';

export const giftStaffRoutes = [
  defineRoute(giftStaffEndpoints.list, ({ db }, { query }) => listStaffGifts(db, query)),
  defineRoute(giftStaffEndpoints.create, (services, { user, body }) =>
    createGift(services, user.id, body),
  ),
  defineRoute(giftStaffEndpoints.update, (services, { user, params, body }) =>
    updateGift(services, user.id, params.id, body),
  ),
  defineRoute(giftStaffEndpoints.listOrders, ({ db }, { query, language }) =>
    listStaffOrders(db, query, language),
  ),
  defineRoute(giftStaffEndpoints.sendOrder, async (services, { user, params, body }) => {
    await decideOrder(services, user.id, params.id, { action: 'send', ...body });
    return OK;
  }),
  defineRoute(giftStaffEndpoints.cancelOrder, async (services, { user, params, body }) => {
    await decideOrder(services, user.id, params.id, { action: 'cancel', ...body });
    return OK;
  }),
];
