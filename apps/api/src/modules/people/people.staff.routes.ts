import { peopleStaffEndpoints } from '@salpim/contract/people-staff';
import { defineRoute } from '../../common/route';
import { changeRole, listPeople } from './people.service';

export const peopleStaffRoutes = [
  defineRoute(peopleStaffEndpoints.list, ({ db }, { query }) => listPeople(db, query)),
  defineRoute(peopleStaffEndpoints.changeRole, (services, { user, params, body }) =>
    changeRole(services, user.id, params.id, body),
  ),
];
