import { reportStaffEndpoints } from '@salpim/contract/reports-staff';
import { defineRoute } from '../../common/route';
import { listReports, resolveReport, restoreReportedContent } from './report-queue.service';

export const reportStaffRoutes = [
  defineRoute(reportStaffEndpoints.list, (services, { query }) => listReports(services, query)),
  defineRoute(reportStaffEndpoints.resolve, (services, { user, params, body }) =>
    resolveReport(services, user, params.id, body.resolution),
  ),
  defineRoute(reportStaffEndpoints.restore, (services, { user, params }) =>
    restoreReportedContent(services, user, params.id),
  ),
];
