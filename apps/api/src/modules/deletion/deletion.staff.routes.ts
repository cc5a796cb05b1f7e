import { deletionStaffEndpoints } from '@salpim/contract/deletion-staff';
import { defineRoute, OK } from '../../common/route';
import { listDeletionRequests } from './deletion.service';
import { eraseAccountEarly } from './erasure.service';

export const deletionStaffRoutes = [
  defineRoute(deletionStaffEndpoints.list, ({ db }, { query }) => listDeletionRequests(db, query)),
  defineRoute(deletionStaffEndpoints.erase, async (services, { user, params }) => {
    await eraseAccountEarly(services, user.id, params.id);
    return OK;
  }),
];
