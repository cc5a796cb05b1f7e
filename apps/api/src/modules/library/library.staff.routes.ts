import {
  articleStaffEndpoints,
  diseaseStaffEndpoints,
  videoStaffEndpoints,
} from '@salpim/contract/library-staff';
import { defineRoute, OK } from '../../common/route';
import { matchesArticleFlags } from './articles.service';
import {
  changeContentState,
  createContent,
  deleteContent,
  publishContent,
  updateContent,
} from './content-editing.service';
import { listContent } from './content-list.service';
import { ARTICLE_TYPE, DISEASE_TYPE, VIDEO_TYPE } from './content-types';

const workflowRoutes = [
  { type: DISEASE_TYPE, endpoints: diseaseStaffEndpoints },
  { type: ARTICLE_TYPE, endpoints: articleStaffEndpoints },
  { type: VIDEO_TYPE, endpoints: videoStaffEndpoints },
].flatMap(({ type, endpoints }) => [
  defineRoute(endpoints.publishMany, async (services, { user, body }) => {
    await publishContent(services, type, user.id, body.items);
    return OK;
  }),
  defineRoute(endpoints.get, ({ db }, { params, language }) =>
    type.getDetail(db, params.id, language),
  ),
  defineRoute(endpoints.delete, async (services, { user, params, query }) => {
    await deleteContent(services, type, user.id, { ...params, ...query });
    return OK;
  }),
]);

export const libraryStaffRoutes = [
  ...workflowRoutes,

  defineRoute(diseaseStaffEndpoints.list, ({ db }, request) =>
    listContent(db, DISEASE_TYPE.table, request),
  ),
  defineRoute(diseaseStaffEndpoints.create, (services, request) =>
    createContent(services, DISEASE_TYPE, request),
  ),
  defineRoute(diseaseStaffEndpoints.update, (services, request) =>
    updateContent(services, DISEASE_TYPE, request),
  ),
  defineRoute(diseaseStaffEndpoints.changeState, (services, request) =>
    changeContentState(services, DISEASE_TYPE, request),
  ),

  defineRoute(articleStaffEndpoints.list, ({ db }, request) =>
    listContent(db, ARTICLE_TYPE.table, request, matchesArticleFlags(request.query)),
  ),
  defineRoute(articleStaffEndpoints.create, (services, request) =>
    createContent(services, ARTICLE_TYPE, request),
  ),
  defineRoute(articleStaffEndpoints.update, (services, request) =>
    updateContent(services, ARTICLE_TYPE, request),
  ),
  defineRoute(articleStaffEndpoints.changeState, (services, request) =>
    changeContentState(services, ARTICLE_TYPE, request),
  ),

  defineRoute(videoStaffEndpoints.list, ({ db }, request) =>
    listContent(db, VIDEO_TYPE.table, request),
  ),
  defineRoute(videoStaffEndpoints.create, (services, request) =>
    createContent(services, VIDEO_TYPE, request),
  ),
  defineRoute(videoStaffEndpoints.update, (services, request) =>
    updateContent(services, VIDEO_TYPE, request),
  ),
  defineRoute(videoStaffEndpoints.changeState, (services, request) =>
    changeContentState(services, VIDEO_TYPE, request),
  ),
];
