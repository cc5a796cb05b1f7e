import { answerStaffEndpoints } from '@salpim/contract/answers-staff';
import { defineRoute } from '../../common/route';
import { getEvidenceQueueItem, listEvidenceQueue, saveEvidenceNote } from './evidence.service';

export const answerStaffRoutes = [
  defineRoute(answerStaffEndpoints.list, (services, { user, query }) =>
    listEvidenceQueue(services, user, query),
  ),
  defineRoute(answerStaffEndpoints.get, ({ db }, { user, params }) =>
    getEvidenceQueueItem(db, user, params.id),
  ),
  defineRoute(answerStaffEndpoints.saveEvidenceNote, (services, { user, params, body }) =>
    saveEvidenceNote(services, user, params.id, body),
  ),
];
