import { auditStaffEndpoints } from '@salpim/contract/audit-staff';
import { defineRoute } from '../../common/route';
import { listAuditActions, listAuditEntries } from './audit.service';

export const auditStaffRoutes = [
  defineRoute(auditStaffEndpoints.list, ({ db }, { query }) => listAuditEntries(db, query)),
  defineRoute(auditStaffEndpoints.listActions, ({ db }) => listAuditActions(db)),
];
