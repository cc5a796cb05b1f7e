import { holidayStaffEndpoints } from '@salpim/contract/holidays-staff';
import { defineRoute, OK } from '../../common/route';
import { addHoliday, listHolidays, removeHoliday } from './holidays.staff.service';

export const holidayStaffRoutes = [
  defineRoute(holidayStaffEndpoints.list, (services, { query }) => listHolidays(services, query)),
  defineRoute(holidayStaffEndpoints.add, (services, { user, body }) =>
    addHoliday(services, user.id, body),
  ),
  defineRoute(holidayStaffEndpoints.remove, async (services, { user, params }) => {
    await removeHoliday(services, user.id, params.date);
    return OK;
  }),
];
