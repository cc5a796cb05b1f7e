import { medicationEndpoints } from '@salpim/contract/medications';
import { defineRoute } from '../../common/route';
import { syncMedications } from './sync.service';

export const medicationRoutes = [
  defineRoute(medicationEndpoints.sync, (services, { user, body }) =>
    syncMedications(services, user.id, body),
  ),
];
