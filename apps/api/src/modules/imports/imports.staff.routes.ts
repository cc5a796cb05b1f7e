import { importStaffEndpoints } from '@salpim/contract/imports-staff';
import { defineRoute, OK, type Route } from '../../common/route';
import {
  addRunFile,
  applyRun,
  createRun,
  discardRun,
  getRun,
  listRuns,
  previewRun,
  removeRunFile,
} from './runs/import-runs.service';

export const importStaffRoutes: Route[] = [
  defineRoute(importStaffEndpoints.list, (services, { query }) => listRuns(services, query)),
  defineRoute(importStaffEndpoints.create, (services, { user }) => createRun(services, user.id)),
  defineRoute(importStaffEndpoints.get, (services, { params }) => getRun(services, params.id)),
  defineRoute(importStaffEndpoints.discard, async (services, { params, user }) => {
    await discardRun(services, { id: params.id, actorId: user.id });
    return OK;
  }),
  defineRoute(
    importStaffEndpoints.uploadFile,
    async (services, { params, query, user, context }) => {
      const content = Buffer.from(await context.req.arrayBuffer());
      return addRunFile(services, { id: params.id, actorId: user.id }, query.name, content);
    },
  ),
  defineRoute(importStaffEndpoints.removeFile, (services, { params, user }) =>
    removeRunFile(services, { id: params.id, actorId: user.id }, params.fileId),
  ),
  defineRoute(importStaffEndpoints.preview, (services, { params, user }) =>
    previewRun(services, { id: params.id, actorId: user.id }),
  ),
  defineRoute(importStaffEndpoints.apply, (services, { params, body, user }) =>
    applyRun(services, { id: params.id, actorId: user.id }, body.version),
  ),
];
