import { accountEndpoints } from '@salpim/contract/account';
import { defineRoute } from '../../common/route';
import { updateUser } from './account.service';
import { exportUserData } from './export.service';

export const accountRoutes = [
  defineRoute(accountEndpoints.getMe, (_services, { user }) => user),
  defineRoute(accountEndpoints.updateMe, (services, { user, body }) =>
    updateUser(services, user.id, body),
  ),
  defineRoute(accountEndpoints.exportData, (services, { user }) => exportUserData(services, user)),
  defineRoute(accountEndpoints.getServiceInfo, ({ settings }) => ({
    operatorName: settings.OPERATOR_NAME,
    operatorContact: settings.OPERATOR_CONTACT ?? settings.MAIL_FROM,
  })),
];
