import { buildArticleTranslation, createArticle, createDisease } from '@salpim/api/test/library';
import { createQuizItem, QUIZ_INPUT } from '@salpim/api/test/rewards';
import { createUser } from '@salpim/api/test/users';
import { DESKTOP_VIEWPORT, signInToConsole } from './support/console';
import { expect, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

const getButton = (scope, name: string) => scope.getByRole('button', { name, exact: true });

let editor;

test.beforeEach(async ({ page, server }) => {
  editor = await createUser(server, { role: 'editor' });
  await signInToConsole(page, server, editor);
});

test('an article in both languages survives a refresh and is published', async ({ page }) => {
  await page.goto('/console/articles/edit/');
  for (const language of ['Korean', 'English']) {
    await page.getByRole('radio', { name: language }).click();
    for (const label of ['Title', 'Summary', 'Body'])
      await page.getByLabel(label).fill(`${language} ${label}`);
  }

  await page.reload();
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('English Body');
  await getButton(page, 'Publish').click();

  await expect(getButton(page, 'Unpublish')).toBeVisible();
  expect((await editor.get('/v1/staff/articles')).body.items).toMatchObject([
    { status: 'published', languages: ['ko', 'en'] },
  ]);
});

test("a restored draft does not overwrite another editor's save", async ({ page, server }) => {
  const { id } = await createArticle(server);
  const translations = { en: buildArticleTranslation({ title: 'Their title' }) };
  await page.goto(`/console/articles/edit/?id=${id}`);
  await page.getByLabel('Title').fill('My title');
  await editor.put(`/v1/staff/articles/${id}`, { translations, version: 1 });

  await page.reload();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Someone else changed this first')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('My title');
  expect((await editor.get(`/v1/staff/articles/${id}`)).body.translations).toEqual(translations);
});

test('a model-written entry is reviewed and given a related article', async ({ page, server }) => {
  const article = await createArticle(server);
  const { id } = await createDisease(server, { isModelWritten: true });
  await page.goto(`/console/encyclopedia/edit/?id=${id}`);
  await expect(page.getByText('Model-written', { exact: true })).toBeVisible();

  await getButton(page, 'Add articles').click();
  await page.getByRole('checkbox', { name: 'Sleeping well' }).click();
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: 'Reviewed by an editor' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Model-written', { exact: true })).toBeHidden();
  expect((await editor.get(`/v1/staff/diseases/${id}`)).body).toMatchObject({
    reviewedAt: expect.any(String),
    relatedArticleIds: [article.id],
  });
});

test('draft quiz items are published and fill the calendar from today', async ({
  page,
  server,
}) => {
  const now = new Date('2026-03-10T12:00:00+09:00');
  server.clock.setTime(now);
  await page.clock.setFixedTime(now);
  await createQuizItem(server, { status: 'draft', date: null });
  await createQuizItem(server, { status: 'draft', date: null, question: 'Is fever a disease?' });
  await page.goto('/console/quiz/');

  await getButton(page, 'Publish 2 drafts').click();
  await getButton(page.getByRole('alertdialog'), 'Publish 2 drafts').click();
  await getButton(page, 'Fill 2 empty days').click();

  await expect(page.getByRole('link', { name: '10 Mar Today' })).toContainText(QUIZ_INPUT.question);
  await expect(page.getByRole('link', { name: '11 Mar' })).toContainText('Is fever a disease?');
  await expect(page.getByRole('link', { name: '12 Mar' })).toContainText('No quiz');
});
