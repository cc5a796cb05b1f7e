import { reportEndpoints } from '@salpim/contract/reports';
import { defineRoute } from '../../common/route';
import { createReport } from './reports.service';

export const reportRoutes = [
  defineRoute(reportEndpoints.create, (services, { user, body }) =>
    createReport(services, user, body),
  ),
];
