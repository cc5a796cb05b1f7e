import { createOpenApiRoute } from './http/openapi';
import { accountRoutes } from './modules/account/account.routes';
import { answerRoutes } from './modules/answers/answers.routes';
import { answerStaffRoutes } from './modules/answers/answers.staff.routes';
import { auditStaffRoutes } from './modules/audit/audit.staff.routes';
import { authRoutes } from './modules/auth/auth.routes';
import { deletionRoutes } from './modules/deletion/deletion.routes';
import { deletionStaffRoutes } from './modules/deletion/deletion.staff.routes';
import { doctorRoutes } from './modules/doctors/doctors.routes';
import { doctorStaffRoutes } from './modules/doctors/doctors.staff.routes';
import { facilityRoutes } from './modules/facilities/facilities.routes';
import { facilityStaffRoutes } from './modules/facilities/facilities.staff.routes';
import { giftRoutes } from './modules/gifts/gifts.routes';
import { giftStaffRoutes } from './modules/gifts/gifts.staff.routes';
import { holidayRoutes } from './modules/holidays/holidays.routes';
import { holidayStaffRoutes } from './modules/holidays/holidays.staff.routes';
import { importStaffRoutes } from './modules/imports/imports.staff.routes';
import { leafletRoutes } from './modules/leaflets/leaflets.routes';
import { libraryRoutes } from './modules/library/library.routes';
import { libraryStaffRoutes } from './modules/library/library.staff.routes';
import { medicationRoutes } from './modules/medications/medications.routes';
import { notificationRoutes } from './modules/notifications/notifications.routes';
import { overviewStaffRoutes } from './modules/overview/overview.staff.routes';
import { peopleStaffRoutes } from './modules/people/people.staff.routes';
import { pointRoutes } from './modules/points/points.routes';
import { pointStaffRoutes } from './modules/points/points.staff.routes';
import { questionRoutes } from './modules/questions/questions.routes';
import { questionStaffRoutes } from './modules/questions/questions.staff.routes';
import { quizRoutes } from './modules/quiz/quiz.routes';
import { quizStaffRoutes } from './modules/quiz/quiz.staff.routes';
import { reportRoutes } from './modules/reports/reports.routes';
import { reportStaffRoutes } from './modules/reports/reports.staff.routes';

const moduleRoutes = [
  ...accountRoutes,
  ...answerRoutes,
  ...answerStaffRoutes,
  ...auditStaffRoutes,
  ...authRoutes,
  ...deletionRoutes,
  ...deletionStaffRoutes,
  ...doctorRoutes,
  ...doctorStaffRoutes,
  ...facilityRoutes,
  ...facilityStaffRoutes,
  ...giftRoutes,
  ...giftStaffRoutes,
  ...holidayRoutes,
  ...holidayStaffRoutes,
  ...importStaffRoutes,
  ...leafletRoutes,
  ...libraryRoutes,
  ...libraryStaffRoutes,
  ...medicationRoutes,
  ...notificationRoutes,
  ...overviewStaffRoutes,
  ...peopleStaffRoutes,
  ...pointRoutes,
  ...pointStaffRoutes,
  ...questionRoutes,
  ...questionStaffRoutes,
  ...quizRoutes,
  ...quizStaffRoutes,
  ...reportRoutes,
  ...reportStaffRoutes,
];

export const routes = [...moduleRoutes, createOpenApiRoute(moduleRoutes)];
