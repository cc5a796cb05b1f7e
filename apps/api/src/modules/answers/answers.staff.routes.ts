import { answerStaffEndpoints } from '@salpim/contract/answers-staff';
import { defineRoute } from '../../common/route';
import { listEvidenceQueue, saveEvidenceNote } from './evidence.service';

export const answerStaffRoutes = [
  defineRoute(answerStaffEndpoints.list, (services, { user, query }) =>
    listEvidenceQueue(services, user, query),
  ),
  defineRoute(answerStaffEndpoints.saveEvidenceNote, (services, { user, params, body }) =>
    saveEvidenceNote(services, user, params.id, body),
  ),
];
