import { notificationEndpoints } from '@salpim/contract/notifications';
import { defineRoute, OK } from '../../common/route';
import { countUnread, listNotifications, markRead } from './notifications.service';

export const notificationRoutes = [
  defineRoute(notificationEndpoints.list, ({ db }, { user, query }) =>
    listNotifications(db, user.id, query),
  ),
  defineRoute(notificationEndpoints.countUnread, async ({ db }, { user }) => ({
    count: await countUnread(db, user.id),
  })),
  defineRoute(notificationEndpoints.markAllRead, async (services, { user }) => {
    await markRead(services, user.id);
    return OK;
  }),
  defineRoute(notificationEndpoints.markRead, async (services, { user, params }) => {
    await markRead(services, user.id, params.id);
    return OK;
  }),
];
