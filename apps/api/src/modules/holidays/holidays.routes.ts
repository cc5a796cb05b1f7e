import { holidayEndpoints } from '@salpim/contract/holidays';
import { defineRoute } from '../../common/route';
import { listUpcomingHolidays } from './holidays.service';

export const holidayRoutes = [
  defineRoute(holidayEndpoints.list, async ({ db, clock }) => ({
    items: await listUpcomingHolidays(db, clock.now()),
  })),
];
