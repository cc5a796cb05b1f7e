import { accountEndpoints } from '@salpim/contract/account';
import { defineRoute } from '../../common/route';

export const accountRoutes = [defineRoute(accountEndpoints.getMe, (_services, { user }) => user)];
