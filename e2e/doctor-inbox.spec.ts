import { createFacilities } from '@salpim/api/test/facilities';
import {
  ANSWER_BODY,
  createAnsweredQuestion,
  createOpenQuestion,
} from '@salpim/api/test/questions';
import { createDoctor } from '@salpim/api/test/users';
import { signInAs } from './support/app-storage';
import { expect, test } from './support/fixtures';

const getButton = (page, name: string) => page.getByRole('button', { name, exact: true });

test("Acceptance 2: a doctor's answer marks the question answered and leads to their hospital", async ({
  page,
  server,
}) => {
  const [, hospital] = await createFacilities(server, [
    { name: '다른의원' },
    { name: '맑은피부과의원' },
  ]);
  const question = await createOpenQuestion(server);
  await signInAs(page, server, await createDoctor(server, { hospitalId: hospital.id }));
  await page.goto('/qna');

  await page.getByRole('button', { name: 'Doctor inbox' }).click();
  await getButton(page, question.title).click();
  await page.getByLabel('Your answer').fill(ANSWER_BODY);
  await getButton(page, 'Send').click();

  await expect(page).toHaveURL(`/questions/${question.id}`);
  await expect(page.getByText('Answered', { exact: true })).toBeVisible();
  await getButton(page, hospital.name).click();
  await expect(page).toHaveURL(`/facilities/${hospital.id}`);
  await expect(page.getByRole('heading', { name: hospital.name })).toBeVisible();
});

test('Acceptance 3: an unverified doctor who tries to answer is refused with a message', async ({
  page,
  server,
}) => {
  const question = await createOpenQuestion(server);
  await signInAs(page, server, await createDoctor(server, { status: 'pending' }));
  await page.goto(`/questions/${question.id}`);

  await getButton(page, 'Answer this question').click();

  await expect(page.getByText('Only doctors with a verified licence can answer.')).toBeVisible();
  await expect(page.getByLabel('Your answer')).toBeHidden();
});

test('an answer that failed to send survives a restart, then leads to the next question', async ({
  page,
  server,
}) => {
  const first = await createOpenQuestion(server);
  const second = await createOpenQuestion(server, { title: 'A mole has changed shape' });
  await signInAs(page, server, await createDoctor(server));
  await page.goto(`/doctor/answer/${first.id}`);
  await page.getByLabel('Your answer').fill(ANSWER_BODY);
  await page.route('**/answers', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Send and next').click();
  await expect(page.getByText('You are offline. Connect and try again.')).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('Your answer')).toHaveValue(ANSWER_BODY);
  await getButton(page, 'Send and next').click();

  await expect(page.getByRole('heading', { name: second.title })).toBeVisible();
  await expect(page.getByLabel('Your answer')).toBeEmpty();
});

test('a corrected answer shows as edited', async ({ page, server }) => {
  const question = await createAnsweredQuestion(server);
  await signInAs(page, server, question.doctor);
  await page.goto(`/questions/${question.id}`);

  await getButton(page, 'Edit answer').click();
  await expect(page.getByLabel('Your answer')).toHaveValue(ANSWER_BODY);
  await page.getByLabel('Your answer').fill(`${ANSWER_BODY} Avoid hot showers.`);
  await getButton(page, 'Save correction').click();

  await expect(page.getByText(/ · Edited$/)).toBeVisible();
  await expect(page.getByText('Avoid hot showers.').filter({ visible: true })).toBeVisible();
});
