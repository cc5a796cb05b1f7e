import { doctorEndpoints } from '@salpim/contract/doctors';
import { defineRoute } from '../../common/route';
import { findApplication, submitApplication } from './doctors.service';

export const doctorRoutes = [
  defineRoute(doctorEndpoints.getApplication, async ({ db }, { user }) => ({
    application: await findApplication(db, user.id),
  })),
  defineRoute(doctorEndpoints.submitApplication, (services, { user, body }) =>
    submitApplication(services, user.id, body),
  ),
];
