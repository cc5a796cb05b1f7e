import { doctorStaffEndpoints } from '@salpim/contract/doctors-staff';
import { defineRoute } from '../../common/route';
import { listDoctors } from './doctors.repo';
import { decideApplication } from './doctors.service';

export const doctorStaffRoutes = [
  defineRoute(doctorStaffEndpoints.list, ({ db }, { query }) => listDoctors(db, query)),
  ...(['verify', 'refuse', 'revoke'] as const).map((action) =>
    defineRoute(doctorStaffEndpoints[action], (services, { user, params, body }) =>
      decideApplication(services, { ...body, action, actorId: user.id, userId: params.id }),
    ),
  ),
];
