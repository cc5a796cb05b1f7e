import {
  createAnsweredQuestion,
  EVIDENCE_NOTE,
  listIds,
  QUESTION_INPUT,
} from '@salpim/api/test/questions';
import { createUser } from '@salpim/api/test/users';
import { DAY_MS } from '@salpim/domain/korea-time';
import { signInAs } from './support/app-storage';
import { expect, test } from './support/fixtures';
import { submitMailedCode } from './support/sign-in';

const getButton = (page, name: string) => page.getByRole('button', { name, exact: true });

async function fillQuestion(page) {
  await page.getByLabel('Specialty').selectOption('dermatology');
  await page.getByLabel('Title').fill(QUESTION_INPUT.title);
  await page.getByLabel('Details').fill(QUESTION_INPUT.body);
}

test('Acceptance 1: a submitted question appears in My questions as pending', async ({
  page,
  server,
}) => {
  await signInAs(page, server, await createUser(server));
  await page.goto('/qna');
  await getButton(page, 'My questions').click();
  await expect(page.getByText("You haven't asked anything yet")).toBeVisible();

  await getButton(page, 'Ask').click();
  await fillQuestion(page);
  await expect(page.getByRole('switch', { name: 'Ask anonymously' })).toBeChecked();
  await getButton(page, 'Submit question').click();

  await expect(page).toHaveURL('/questions/mine');
  await expect(getButton(page, `${QUESTION_INPUT.title}, Pending`)).toContainText('Pending');
});

test('a draft resent after a lost reply and a restart makes one question', async ({
  page,
  server,
}) => {
  const author = await createUser(server);
  await signInAs(page, server, author);
  await page.goto('/questions/ask');
  await fillQuestion(page);
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/v1/questions', dropResponse, { times: 1 });
  await getButton(page, 'Submit question').click();
  await expect(page.getByText('You are offline. Connect and try again.')).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('Details')).toHaveValue(QUESTION_INPUT.body);
  await getButton(page, 'Submit question').click();

  await expect(page).toHaveURL('/questions/mine');
  expect(await listIds(author, '/v1/me/questions')).toHaveLength(1);
});

test('a question survives an expired session and signing in again', async ({ page, server }) => {
  const author = await createUser(server);
  await signInAs(page, server, author);
  await page.goto('/questions/ask');
  await fillQuestion(page);
  server.clock.advanceTime(100 * DAY_MS);

  await getButton(page, 'Submit question').click();
  await submitMailedCode(page, server, author.email);
  await getButton(page, 'Submit question').click();

  await expect(getButton(page, `${QUESTION_INPUT.title}, Pending`)).toBeVisible();
});

test('a title being typed leads to a similar answered question', async ({ page, server }) => {
  const question = await createAnsweredQuestion(server);
  await signInAs(page, server, await createUser(server));
  await page.goto('/questions/ask');

  await page.getByLabel('Title').fill('A rash that itches');
  await page.getByRole('button', { name: question.title }).click();

  await expect(page).toHaveURL(`/questions/${question.id}`);
});

test('a guest searches for a Korean word and reads the evidence', async ({ page, server }) => {
  const otherQuestion = await createAnsweredQuestion(server);
  const question = await createAnsweredQuestion(server, { title: '손에 습진이 생겼어요' });
  const editor = await createUser(server, { role: 'editor' });
  await editor.put(`/v1/staff/answers/${question.answer.id}/evidence-note`, {
    ...EVIDENCE_NOTE,
    version: 1,
  });
  await page.goto('/qna');
  await expect(getButton(page, otherQuestion.title)).toBeVisible();

  await page.getByRole('searchbox').fill('습진');
  await expect(getButton(page, otherQuestion.title)).toBeHidden();
  await getButton(page, question.title).click();

  await expect(page.getByText(/^Member · /)).toBeVisible();
  await expect(page.getByText(EVIDENCE_NOTE.text)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Example Press. Dermatitis.' })).toBeVisible();
  await expect(page.getByText('does not replace an in-person visit')).toBeVisible();
});

test('a helpful mark can be taken back', async ({ page, server }) => {
  const question = await createAnsweredQuestion(server);
  await signInAs(page, server, question.author);
  await page.goto(`/questions/${question.id}`);

  await page.getByRole('checkbox', { name: 'Helpful' }).click();
  await page.getByRole('checkbox', { name: 'Helpful 1', checked: true }).click();

  await expect(page.getByRole('checkbox', { name: 'Helpful', exact: true })).not.toBeChecked();
});

test('a reported answer reaches the operators', async ({ page, server }) => {
  const question = await createAnsweredQuestion(server);
  const operator = await createUser(server, { role: 'operator' });
  await signInAs(page, server, question.author);
  await page.goto(`/questions/${question.id}`);

  await getButton(page, 'Report answer').click();
  await page.getByRole('radio', { name: 'Advertising or spam' }).click();
  await getButton(page, 'Send report').click();

  await expect(page).toHaveURL(`/questions/${question.id}`);
  expect((await operator.get('/v1/staff/reports')).body.items).toMatchObject([
    { targetId: question.answer.id, reason: 'advertising' },
  ]);
});

test('an author withdraws a question from view', async ({ page, server }) => {
  const question = await createAnsweredQuestion(server);
  await signInAs(page, server, question.author);
  await page.goto(`/questions/${question.id}`);

  await getButton(page, 'Withdraw').click();
  await getButton(page.getByRole('dialog'), 'Withdraw').click();

  await expect(page.getByText('Withdrawn from view')).toBeVisible();
  expect((await server.guest.get(question.path)).status).toBe(404);
});
