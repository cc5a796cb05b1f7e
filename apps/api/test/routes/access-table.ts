// Who may call each route. Written independently of the `access` values in the contract.
export const OK = 'ok';

/** Gives every caller `outcome`, except as `overrides` says. */
function buildOutcomes(outcome, overrides = {}) {
  return {
    guest: 401,
    member: outcome,
    otherMember: outcome,
    unverifiedDoctor: outcome,
    doctor: outcome,
    editor: outcome,
    operator: outcome,
    pendingDeletion: 403,
    ...overrides,
  };
}

/** Each line of `routeList` holds one or more methods and a path below /v1. */
function expandRoutes(outcomes, routeList: string) {
  return routeList
    .trim()
    .split('\n')
    .flatMap((line) => {
      const [methods, path] = line.trim().split(' ');
      return methods.split(',').map((method) => [`${method} /v1${path}`, outcomes]);
    });
}

const PUBLIC_ROUTES = `
  POST /auth/code
  POST /auth/sign-in
  POST /auth/refresh
  POST /auth/sign-out
  POST /auth/console/sign-in
  POST /auth/console/refresh
  POST /auth/console/sign-out
  GET /areas
  GET /articles
  GET /articles/{id}
  GET /diseases/{id}
  GET /encyclopedia
  GET /encyclopedia/{specialty}
  GET /facilities
  GET /facilities/lookup
  GET /facilities/suggestions
  GET /facilities/{id}
  GET /facilities/{id}/answers
  GET /general-hospitals
  GET /gifts
  GET /holidays
  GET /leaflets
  GET /leaflets/{id}
  GET /medication-guides
  GET /openapi.json
  GET /questions
  GET /questions/similar
  GET /quiz/today
  GET /search
  GET /service
  GET /videos
  GET /videos/{id}`;

const ACCOUNT_ROUTES = `
  GET /me
  POST,DELETE /me/deletion`;

const MEMBER_ROUTES = `
  PATCH /me
  GET,PUT /me/doctor-application
  GET /me/export
  GET /me/notifications
  GET /me/notifications/unread-count
  POST /me/notifications/read
  POST /me/notifications/{id}/read
  GET /me/orders
  GET /me/points
  GET /me/questions
  POST /medications/sync
  POST /questions
  POST /quiz/{id}/attempts
  POST /reports`;

const DOCTOR_ROUTES = `
  PATCH /answers/{id}
  GET /doctor/answers
  GET /doctor/inbox
  POST /questions/{id}/answers`;

const EDITOR_ROUTES = `
  GET /staff/answers
  GET /staff/answers/{id}
  PUT /staff/answers/{id}/evidence-note
  GET,POST /staff/articles
  POST /staff/articles/publish
  GET,PUT,PATCH,DELETE /staff/articles/{id}
  GET,POST /staff/diseases
  POST /staff/diseases/publish
  GET,PUT,PATCH,DELETE /staff/diseases/{id}
  GET /staff/overview/checks
  GET /staff/quiz-calendar
  POST /staff/quiz-calendar/fill
  GET,POST /staff/quiz-items
  POST /staff/quiz-items/publish
  GET,PUT,DELETE /staff/quiz-items/{id}
  GET /staff/videos`;

const OPERATOR_ROUTES = `
  GET /staff/audit
  GET /staff/audit/actions
  GET /staff/deletions
  POST /staff/deletions/{id}/erase
  GET /staff/doctors
  POST /staff/doctors/{id}/refuse
  POST /staff/doctors/{id}/revoke
  POST /staff/doctors/{id}/verify
  GET /staff/facilities
  GET,PATCH /staff/facilities/{id}
  GET,POST /staff/gifts
  PUT /staff/gifts/{id}
  GET,POST /staff/holidays
  DELETE /staff/holidays/{date}
  GET,POST /staff/imports
  GET,DELETE /staff/imports/{id}
  POST /staff/imports/{id}/apply
  POST /staff/imports/{id}/files
  DELETE /staff/imports/{id}/files/{fileId}
  POST /staff/imports/{id}/preview
  GET /staff/orders
  POST /staff/orders/{id}/cancel
  POST /staff/orders/{id}/send
  GET /staff/overview/questions
  GET /staff/people
  GET,POST /staff/people/{id}/points
  PUT /staff/people/{id}/role
  GET /staff/questions
  POST /staff/questions/approve
  POST /staff/questions/{id}/approve
  POST /staff/questions/{id}/reject
  PUT /staff/questions/{id}/specialty
  GET /staff/reports
  POST /staff/reports/{id}/resolve
  POST /staff/reports/{id}/restore
  POST /staff/videos
  POST /staff/videos/publish
  GET,PUT,PATCH,DELETE /staff/videos/{id}`;

export const EXPECTED_OUTCOMES = Object.fromEntries([
  ...expandRoutes(buildOutcomes(OK, { guest: OK, pendingDeletion: OK }), PUBLIC_ROUTES),
  ...expandRoutes(buildOutcomes(OK, { pendingDeletion: OK }), ACCOUNT_ROUTES),
  ...expandRoutes(buildOutcomes(OK), MEMBER_ROUTES),
  ...expandRoutes(buildOutcomes(404, { member: OK }), 'POST /me/orders/{id}/cancel'),
  ...expandRoutes(buildOutcomes(403, { member: OK }), 'POST /questions/{id}/close'),
  ...expandRoutes(buildOutcomes(403, { doctor: OK }), DOCTOR_ROUTES),
  ...expandRoutes(buildOutcomes(403, { editor: OK, operator: OK }), EDITOR_ROUTES),
  ...expandRoutes(buildOutcomes(403, { operator: OK }), OPERATOR_ROUTES),
  ...expandRoutes(
    buildOutcomes(403, { doctor: OK, editor: OK, operator: OK }),
    'GET /staff/overview/queues',
  ),
  // The question is pending, so only its author and operators learn that it exists.
  ...expandRoutes(
    buildOutcomes(404, { member: OK, operator: 403 }),
    'POST /questions/{id}/withdraw',
  ),
  ...expandRoutes(
    buildOutcomes(404, { member: OK, operator: OK, guest: 404, pendingDeletion: 404 }),
    'GET /questions/{id}',
  ),
  // The doctor wrote the answer.
  ...expandRoutes(buildOutcomes(OK, { doctor: 422 }), 'PUT,DELETE /answers/{id}/helpful'),
  // Only the member has points.
  ...expandRoutes(buildOutcomes(422, { member: OK }), 'POST /gifts/{id}/orders'),
]);
