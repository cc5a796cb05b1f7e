import { facilityStaffEndpoints } from '@salpim/contract/facilities-staff';
import { defineRoute } from '../../common/route';
import { getStaffFacility, listStaffFacilities, updateFacility } from './facilities.staff.service';

export const facilityStaffRoutes = [
  defineRoute(facilityStaffEndpoints.list, (services, { query }) =>
    listStaffFacilities(services, query),
  ),
  defineRoute(facilityStaffEndpoints.get, ({ db }, { params }) => getStaffFacility(db, params.id)),
  defineRoute(facilityStaffEndpoints.update, (services, { user, params, body }) =>
    updateFacility(services, user.id, params.id, body),
  ),
];
