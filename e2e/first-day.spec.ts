import { test as base, expect } from '@playwright/test';
import { createPlaceRows, formatCsv } from '@salpim/api/test/import-files';
import { ANSWER_BODY, EVIDENCE_NOTE, QUESTION_INPUT } from '@salpim/api/test/questions';
import { QUIZ_INPUT } from '@salpim/api/test/rewards';
import { addDaysToDate, getKoreaDate } from '@salpim/domain/korea-time';
import { DESKTOP_VIEWPORT, getButton, getMenuLink, submitConsoleCode } from './support/console';
import { collectConsoleProblems } from './support/console-problems';
import { startProductionServer } from './support/production-server';
import { submitMailedCode } from './support/sign-in';

const HOSPITAL_NAME = '가람1의원';
const ARTICLE_TITLE = 'Caring for dry skin';
const VOUCHER_CODE = 'TEA-2481-7730';

const getEmail = (nickname: string) => `${nickname}@example.test`;
const getField = (scope, label: string) => scope.getByLabel(label, { exact: true });
const getToday = () => getKoreaDate(new Date());

const test = base.extend({
  server: async ({}, provide) => {
    const server = await startProductionServer(getEmail('operator'));
    await provide(server);
    await server.stop();
  },

  /** Gives each person a browser context of their own. */
  openPage: async ({ browser }, provide) => {
    const contexts = [];
    const problemLists = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      problemLists.push(await collectConsoleProblems(context));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problemLists.flat()).toEqual([]);
  },
});

test.describe.configure({ timeout: 300_000 });

async function completeSignUp(page, nickname: string, submitLabel: string) {
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  for (const name of ['terms of service', 'health data', '14 or older']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, submitLabel).click();
  await expect(getButton(page, submitLabel)).toBeHidden();
}

async function publishContent(page) {
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Unpublish')).toBeVisible();
}

async function publishQuizItem(page, date: string) {
  await getMenuLink(page, 'Quiz').click();
  await page.getByRole('link', { name: 'New quiz item' }).click();
  await getField(page, 'Question').fill(QUIZ_INPUT.question);
  await getField(page, 'Choice 1').fill(QUIZ_INPUT.choices[0]);
  await getField(page, 'Choice 2').fill(QUIZ_INPUT.choices[1]);
  await getField(page, `Number ${QUIZ_INPUT.correctIndex + 1} is correct`).check();
  await getField(page, 'Explanation').fill(QUIZ_INPUT.explanation);
  await getField(page, 'Date').fill(date);
  await publishContent(page);
}

/** Resolves true if the server accepted the attempt. */
async function answerQuiz(page) {
  await page.goto('/quiz');
  await page.getByRole('radio', { name: QUIZ_INPUT.choices[QUIZ_INPUT.correctIndex] }).click();
  const response = page.waitForResponse('**/v1/quiz/*/attempts');
  await getButton(page, 'Check my answer').click();
  return (await response).ok();
}

test('the service runs from an empty database to a sent gift', async ({ server, openPage }) => {
  async function openConsole(nickname: string) {
    const page = await openPage({ baseURL: server.url, viewport: DESKTOP_VIEWPORT });
    await page.goto('/console');
    await submitConsoleCode(page, server, getEmail(nickname));
    return page;
  }

  async function signUpOnPhone(nickname: string, nextPath: string) {
    const page = await openPage({ baseURL: server.phoneUrl });
    await page.goto('/');
    await getButton(page, 'Skip').click();
    await page.goto(`/sign-in?next=${nextPath}`);
    await submitMailedCode(page, server, getEmail(nickname));
    await completeSignUp(page, nickname, 'Create account');
    return page;
  }

  const operator = await openConsole('operator');
  await completeSignUp(operator, 'operator', 'Agree and continue');
  const operatorDialog = operator.getByRole('dialog');
  const operatorConfirmation = operator.getByRole('alertdialog');

  await test.step('the operator uploads places', async () => {
    await operator.getByRole('link', { name: 'No public list has been imported' }).click();
    const fileChooser = operator.waitForEvent('filechooser');
    await getButton(operator, 'Choose files').click();
    const buffer = Buffer.from(formatCsv(createPlaceRows(3)));
    await (await fileChooser).setFiles({ name: 'hospitals.csv', mimeType: 'text/csv', buffer });
    await getButton(operator, 'Apply').click();
    await getButton(operatorConfirmation, 'Apply').click();
    await operator.getByRole('link', { name: 'View places' }).click();
    await expect(operator.getByRole('row', { name: HOSPITAL_NAME })).toBeVisible({
      timeout: 60_000,
    });
  });

  await test.step('a doctor applies on the phone, and the operator verifies them', async () => {
    const applicant = await signUpOnPhone('doctor', '/doctor/apply');
    await applicant.getByRole('searchbox').fill(HOSPITAL_NAME);
    await applicant.getByRole('button', { name: HOSPITAL_NAME }).click();
    await applicant.getByRole('combobox', { name: 'Specialty' }).selectOption('dermatology');
    await applicant.getByRole('textbox', { name: 'Real name' }).fill('김서연');
    await applicant.getByRole('textbox', { name: 'Licence number' }).fill('104857');
    await getButton(applicant, 'Apply').click();
    await expect(applicant.getByRole('heading', { name: 'Awaiting verification' })).toBeVisible();
    await applicant.close();

    await getMenuLink(operator, 'Doctors').click();
    await getButton(operator, 'Verify').click();
    await getButton(operatorConfirmation, 'Verify').click();
    await expect(operator.getByText('No applications are waiting')).toBeVisible();
  });

  const editor = await openConsole('editor');
  await completeSignUp(editor, 'editor', 'Agree and continue');

  await test.step('the operator appoints an editor', async () => {
    await expect(editor.getByRole('heading', { name: 'no staff role' })).toBeVisible();
    await getMenuLink(operator, 'People').click();
    await getButton(operator.getByRole('row', { name: getEmail('editor') }), 'Change role').click();
    await getField(operatorDialog, 'Role').selectOption('editor');
    await getButton(operatorDialog, 'Change role').click();
    await expect(operatorDialog).toBeHidden();
    await editor.reload();
  });

  await test.step('the editor publishes an article and a quiz', async () => {
    await getMenuLink(editor, 'Articles').click();
    await editor.getByRole('link', { name: 'New article' }).click();
    await getField(editor, 'Title').fill(ARTICLE_TITLE);
    await getField(editor, 'Summary').fill('Short, lukewarm showers and a moisturiser help.');
    await getField(editor, 'Body').fill(
      'Apply a fragrance-free moisturiser while the skin is still damp.',
    );
    await editor.getByRole('checkbox', { name: 'Featured', exact: true }).click();
    await publishContent(editor);

    // Tomorrow's item is the one answered if this test runs across midnight in Korea.
    const today = getToday();
    await publishQuizItem(editor, today);
    await publishQuizItem(editor, addDaysToDate(today, 1));
  });

  await test.step('the operator adds a gift', async () => {
    await getMenuLink(operator, 'Gifts').click();
    await getButton(operator, 'Add gift').click();
    await getField(operatorDialog, 'Name').fill('Barley tea');
    await getField(operatorDialog, 'Cost in points').fill('10');
    await getField(operatorDialog, 'Stock').fill('5');
    await getButton(operatorDialog, 'Save').click();
    await expect(operator.getByRole('row', { name: 'Barley tea' })).toBeVisible();
  });

  const member = await signUpOnPhone('member', '/questions/ask');

  await test.step('a member asks, and the operator approves', async () => {
    await member.getByLabel('Specialty').selectOption(QUESTION_INPUT.specialty);
    await member.getByLabel('Title').fill(QUESTION_INPUT.title);
    await member.getByLabel('Details').fill(QUESTION_INPUT.body);
    await getButton(member, 'Submit question').click();
    await expect(getButton(member, `${QUESTION_INPUT.title}, Pending`)).toBeVisible();

    await getMenuLink(operator, 'Questions').click();
    await getButton(operator, 'Approve').click();
    await expect(operator.getByText('No questions are waiting')).toBeVisible();
  });

  await test.step('the doctor answers, and the editor adds evidence', async () => {
    const doctor = await openConsole('doctor');
    await getField(doctor, 'Your answer').fill(ANSWER_BODY);
    await doctor.getByRole('button', { name: 'Send and next' }).click();
    await expect(doctor.getByText('Nothing is waiting')).toBeVisible();

    await getMenuLink(editor, 'Evidence queue').click();
    await getField(editor, 'Evidence note').fill(EVIDENCE_NOTE.text);
    await getField(editor, 'References').fill(EVIDENCE_NOTE.references.join('\n'));
    await editor.getByRole('button', { name: 'Save and next' }).click();
    await expect(editor.getByText('No answers are waiting')).toBeVisible();
  });

  await test.step('the member reads the answer and finds the article', async () => {
    await member.getByRole('button', { name: QUESTION_INPUT.title }).click();
    await expect(member.getByText(EVIDENCE_NOTE.text)).toBeVisible();
    await expect(member.getByText(ANSWER_BODY).last()).toBeVisible();
    await expect(member.getByRole('button', { name: HOSPITAL_NAME })).toBeVisible();

    await member.goto('/');
    await expect(member.getByText(ARTICLE_TITLE)).toBeVisible();
  });

  await test.step('the member earns points and redeems the gift', async () => {
    const quizDate = getToday();
    const isAccepted = await answerQuiz(member);
    // A quiz that was opened before midnight cannot be answered after it.
    if (!isAccepted && getToday() !== quizDate) await answerQuiz(member);

    await member.goto('/rewards');
    await expect(member.getByRole('heading', { name: '10 P' })).toBeVisible();
    await getButton(member, 'Redeem Barley tea').click();
    await getButton(member.getByRole('dialog'), 'Redeem').click();
    await expect(member.getByText('Preparing')).toBeVisible();
  });

  await test.step('the operator sends the gift, and the member sees it', async () => {
    await getMenuLink(operator, 'Gift orders').click();
    await getButton(operator, 'Send').click();
    await getField(operatorDialog, 'Voucher code or message').fill(VOUCHER_CODE);
    await getButton(operatorDialog, 'Send').click();
    await expect(operator.getByText('No orders are waiting')).toBeVisible();

    await member.goto('/rewards?tab=orders');
    await expect(member.getByText('Sent', { exact: true })).toBeVisible();
    await expect(member.getByText(VOUCHER_CODE)).toBeVisible();
  });
});
