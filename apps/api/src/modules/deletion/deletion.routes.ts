import { accountEndpoints } from '@salpim/contract/account';
import { defineRoute } from '../../common/route';
import { cancelDeletion, requestDeletion } from './deletion.service';

export const deletionRoutes = [
  defineRoute(accountEndpoints.requestDeletion, (services, { user }) =>
    requestDeletion(services, user.id),
  ),
  defineRoute(accountEndpoints.cancelDeletion, ({ db }, { user }) => cancelDeletion(db, user.id)),
];
