import {
  ANSWER_BODY,
  createAnsweredQuestion,
  createOpenQuestion,
  EVIDENCE_NOTE,
} from '@salpim/api/test/questions';
import { createDoctor, createUser } from '@salpim/api/test/users';
import { DESKTOP_VIEWPORT, signInToConsole } from './support/console';
import { expect, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

async function openInbox(page, server) {
  const doctor = await createDoctor(server, { specialty: 'dermatology' });
  await signInToConsole(page, server, doctor);
  await page.goto('/console/inbox/');
  await expect(page.getByLabel('Your answer')).toBeFocused();
  return doctor;
}

async function listOwnAnswers(doctor) {
  return (await doctor.get('/v1/doctor/answers?limit=100')).body.items;
}

test('a doctor answers thirty questions by typing and Ctrl+Enter alone', async ({
  page,
  server,
}) => {
  const titles = Array.from({ length: 30 }, (_, index) => `Itchy rash, case ${index + 1}`);
  for (const title of titles) await createOpenQuestion(server, { title });
  const doctor = await openInbox(page, server);

  for (const title of titles) {
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await page.keyboard.insertText(`${title}: ${ANSWER_BODY}`);
    await page.keyboard.press('Control+Enter');
  }

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect((await listOwnAnswers(doctor)).toReversed()).toMatchObject(
    titles.map((title) => ({ questionTitle: title, body: `${title}: ${ANSWER_BODY}` })),
  );
});

test('Ctrl+Enter waits for the last Hangul syllable to be committed', async ({ page, server }) => {
  await createOpenQuestion(server);
  const doctor = await openInbox(page, server);
  const devtools = await page.context().newCDPSession(page);
  await page.keyboard.insertText(ANSWER_BODY);
  await devtools.send('Input.imeSetComposition', {
    text: 'ㅇ',
    selectionStart: 1,
    selectionEnd: 1,
  });

  await page.keyboard.press('Control+Enter');
  await page.keyboard.insertText('요');
  await page.keyboard.press('Control+Enter');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await listOwnAnswers(doctor)).toMatchObject([{ body: `${ANSWER_BODY}요` }]);
});

test('a correction continues from the end of the answer', async ({ page, server }) => {
  const { doctor } = await createAnsweredQuestion(server);
  await signInToConsole(page, server, doctor);
  await page.goto('/console/inbox/?tab=mine');
  await expect(page.getByLabel('Your answer')).toBeFocused();

  await page.keyboard.insertText(' Avoid hot showers.');
  await page.keyboard.press('Control+Enter');

  await expect(page.getByText('Answer corrected')).toBeVisible();
  expect(await listOwnAnswers(doctor)).toMatchObject([
    { body: `${ANSWER_BODY} Avoid hot showers.` },
  ]);
});

test('an unsent answer survives a refresh after a colleague answers first', async ({
  page,
  server,
}) => {
  const question = await createOpenQuestion(server);
  const colleague = await createDoctor(server, { specialty: 'dermatology' });
  await openInbox(page, server);
  await page.keyboard.insertText('An unfinished answer');
  await expect(page).toHaveURL(new RegExp(question.id));
  await colleague.post(`${question.path}/answers`, { body: ANSWER_BODY });

  await page.reload();

  await expect(page.getByText('Yours will be added as a second opinion')).toBeVisible();
  await expect(page.getByLabel('Your answer')).toHaveValue('An unfinished answer');
});

test("a second editor sees the first one's evidence note before replacing it", async ({
  page,
  server,
}) => {
  const { answer, path } = await createAnsweredQuestion(server);
  const firstEditor = await createUser(server, { role: 'editor' });
  await signInToConsole(page, server, await createUser(server, { role: 'editor' }));
  await page.goto('/console/evidence/');
  await page.getByLabel('Evidence note').fill('Moisturisers repair the skin barrier.');
  await page.getByLabel('References').fill('First source\n\nSecond source\n');
  await firstEditor.put(`/v1/staff/answers/${answer.id}/evidence-note`, {
    ...EVIDENCE_NOTE,
    version: 1,
  });

  await page.getByRole('button', { name: 'Save and next' }).click();
  await expect(page.getByText(EVIDENCE_NOTE.text)).toBeVisible();
  await page.getByRole('button', { name: 'Continue with mine' }).click();
  await page.getByRole('button', { name: 'Save and next' }).click();

  await expect(page.getByText('Evidence note saved')).toBeVisible();
  expect((await server.guest.get(path)).body.answers[0].evidenceNote).toMatchObject({
    text: 'Moisturisers repair the skin barrier.',
    references: ['First source', 'Second source'],
  });
});
