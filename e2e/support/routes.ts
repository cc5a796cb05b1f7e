import { expect } from '@playwright/test';

/** Returns a path into the sample data for each route, grouped by the account that visits it. */
export async function getSamplePaths(server) {
  const selectId = async (query: string) =>
    (await server.db.$client.query(`${query} order by 1 limit 1`)).rows[0].id;
  const selectPublishedId = (table: string) =>
    selectId(`select translations->'en', id from ${table} where status = 'published'`);
  const selectQuestionId = (status: string) =>
    selectId(
      `select title, id from questions where is_public and specialty = 'dermatology' and status = '${status}'`,
    );
  const hospitalId = await selectId('select hospital_id as id from answers');
  const mapToSelf = (routes: string[]) => Object.fromEntries(routes.map((route) => [route, route]));

  return {
    guest: {
      ...mapToSelf([
        '/find',
        '/hospitals',
        '/saved',
        '/library',
        '/qna',
        '/screenings',
        '/legal/sources',
        '/sign-in',
        '/welcome',
      ]),
      '/+not-found': '/unknown',
      '/search': '/search?q=cold',
      '/facilities/[id]': `/facilities/${hospitalId}`,
      '/questions/[id]': `/questions/${await selectQuestionId('answered')}`,
      '/specialties/[specialty]': '/specialties/dermatology',
      '/diseases/[id]': `/diseases/${await selectPublishedId('diseases')}`,
      '/articles/[id]': `/articles/${await selectPublishedId('articles')}`,
      '/videos/[id]': `/videos/${await selectPublishedId('videos')}`,
      '/leaflets/[id]': `/leaflets/${await selectId('select id from leaflets')}`,
      '/legal/[document]': '/legal/privacy',
    },
    member: {
      ...mapToSelf([
        '/',
        '/me',
        '/notifications',
        '/quiz',
        '/rewards',
        '/questions/ask',
        '/questions/mine',
        '/doctor/apply',
        '/medications',
        '/medications/history',
        '/medications/new',
        '/settings/profile',
        '/settings/notifications',
        '/settings/display',
        '/settings/deletion',
      ]),
      '/medications/[id]': `/medications/${await selectId('select id from medications')}`,
      '/report': `/report?targetType=facility&targetId=${hospitalId}`,
    },
    doctor: {
      '/doctor/inbox': '/doctor/inbox',
      '/doctor/answer/[id]': `/doctor/answer/${await selectQuestionId('open')}`,
    },
  };
}

/** Navigates through the browser's history, which is much faster than loading the app again. */
export async function visitPath(page, path: string) {
  await page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    // React commits the new screen before the second frame.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, path);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}
