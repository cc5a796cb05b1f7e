import { overviewStaffEndpoints } from '@salpim/contract/overview-staff';
import { defineRoute } from '../../common/route';
import { getQuestionActivity, getQueueCounts } from './overview.service';
import { listSetupChecks } from './setup-checks.service';

export const overviewStaffRoutes = [
  defineRoute(overviewStaffEndpoints.getQueueCounts, (services, { user }) =>
    getQueueCounts(services, user),
  ),
  defineRoute(overviewStaffEndpoints.listSetupChecks, async (services, { user }) => ({
    items: await listSetupChecks(services, user),
  })),
  defineRoute(overviewStaffEndpoints.getQuestionActivity, getQuestionActivity),
];
