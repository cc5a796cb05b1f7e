import { createFacilities, createFacility } from '@salpim/api/test/facilities';
import {
  buildArticleTranslation,
  buildDiseaseTranslation,
  buildVideoTranslation,
  createArticle,
  createDisease,
  createVideo,
} from '@salpim/api/test/library';
import { createAnsweredQuestion } from '@salpim/api/test/questions';
import { createUser } from '@salpim/api/test/users';
import { signInAs } from './support/app-storage';
import { expect, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name });
const getPlaybackTime = (page) => page.locator('video').evaluate((video) => video.currentTime);

test('Acceptance 11: Find hospitals on an orthopaedic disease applies the orthopaedics filter', async ({
  page,
  server,
}) => {
  await createFacilities(server, [
    { name: '바른뼈의원', specialties: ['orthopaedics'] },
    { name: '맑은결의원', specialties: ['dermatology'] },
  ]);
  const disease = await createDisease(server, { specialty: 'orthopaedics' });
  await page.goto(`/diseases/${disease.id}`);

  await getButton(page, 'Find hospitals for this').click();

  await expect(page).toHaveURL('/find');
  await expect(getButton(page, /Orthopaedics/)).toBeVisible();
  await expect(getButton(page, /바른뼈의원/)).toBeVisible();
  await expect(getButton(page, /맑은결의원/)).toBeHidden();
});

test('a symptom leads to its disease and the related content', async ({ page, server }) => {
  await createDisease(server, {
    relatedArticleIds: [(await createArticle(server)).id],
    relatedVideoIds: [(await createVideo(server)).id],
  });
  await createDisease(server, {
    translations: {
      en: buildDiseaseTranslation({ name: 'Slipped disc', symptoms: ['Back pain'] }),
    },
  });
  await createAnsweredQuestion(server, { specialty: 'orthopaedics', title: 'Stairs hurt my leg' });
  await page.goto('/library');

  await getButton(page, 'Orthopaedics, 2 conditions').click();
  await page.getByRole('tab', { name: 'By symptom' }).click();
  await getButton(page, 'Joint pain, 1 condition').click();
  await expect(getButton(page, /Slipped disc/)).toBeHidden();
  await getButton(page, /Knee osteoarthritis/).click();

  for (const name of [/Sleeping well/, /Washing hands/, /Stairs hurt my leg/]) {
    await expect(getButton(page, name)).toBeVisible();
  }
});

test("a video's time advances, and it pauses when its screen is covered", async ({
  page,
  server,
}) => {
  const video = await createVideo(server, { tags: ['Hygiene'] });
  await page.goto(`/videos/${video.id}`);

  await getButton(page, 'Play video').click();
  await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(0.5);

  await getButton(page, 'Hygiene').click();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await expect(page.locator('video')).toHaveJSProperty('ended', false);
});

test('a video that failed to load plays after a retry', async ({ page, server }) => {
  const video = await createVideo(server);
  await page.route('**/*.mp4', (route) => route.abort());
  await page.goto(`/videos/${video.id}`);
  await expect(page.getByText('This video cannot be played')).toBeVisible();

  await page.unroute('**/*.mp4');
  await getButton(page, 'Retry').click();
  await getButton(page, 'Play video').click();

  await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(0);
});

test('a script tag and a javascript: link in an article stay text', async ({ page, server }) => {
  const paragraphs = [
    '<script>window.hasRun = true</script>',
    '[Tap](javascript:window.hasRun=true)',
  ];
  const article = await createArticle(server, {
    translations: { en: buildArticleTranslation({ body: paragraphs.join('\n\n') }) },
  });
  await page.goto(`/articles/${article.id}`);

  for (const paragraph of paragraphs) await page.getByText(paragraph, { exact: true }).click();

  await expect(page.getByRole('link')).toHaveCount(0);
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
});

test('a viewed article is readable offline after a restart', async ({ page, server }) => {
  await createArticle(server);
  await page.goto('/library');
  await page.getByRole('tab', { name: 'Articles' }).click();
  await getButton(page, /Sleeping well/).click();
  await expect(page.getByText('Keep regular hours.')).toBeVisible();

  await page.route('**/v1/**', (route) => route.abort());
  await page.goto('/library?segment=articles');
  await getButton(page, /Sleeping well/).click();

  await expect(page.getByText('Keep regular hours.')).toBeVisible();
  await expect(page.getByText('Offline. Showing what was saved.').last()).toBeVisible();
});

test('one search finds diseases, symptoms, articles, videos, answers and places', async ({
  page,
  server,
}) => {
  await createDisease(server);
  await createDisease(server, {
    translations: { en: buildDiseaseTranslation({ name: 'Gout', symptoms: ['Swollen knee'] }) },
  });
  await createArticle(server, {
    translations: { en: buildArticleTranslation({ title: 'Running and your knees' }) },
  });
  await createVideo(server, {
    translations: { en: buildVideoTranslation({ title: 'Knee exercises' }) },
  });
  await createAnsweredQuestion(server, { title: 'My knee clicks' });
  await createFacility(server, { name: 'Knee정형외과의원' });
  await page.goto('/search');

  await page.getByRole('searchbox').fill('knee');

  for (const name of [
    'Knee osteoarthritis',
    'Gout',
    'Running and your knees',
    'Knee exercises',
    'My knee clicks',
    'Knee정형외과의원',
  ]) {
    await expect(getButton(page, name)).toBeVisible();
  }
});

test('a search whose result was opened is offered again after a restart', async ({
  page,
  server,
}) => {
  await createArticle(server);
  await page.goto('/search');
  await page.getByRole('searchbox').fill('habits');
  await getButton(page, /Sleeping well/).click();
  await expect(page.getByText('Keep regular hours.')).toBeVisible();

  await page.goto('/search');
  await getButton(page, 'habits').click();

  await expect(getButton(page, /Sleeping well/)).toBeVisible();
});

test("a member's profile gives the screenings due, and each leads to its centres", async ({
  page,
  server,
}) => {
  await createFacilities(server, [
    { name: '속편한의원', screenings: ['stomach'] },
    { name: '숨편한의원', screenings: ['lung'] },
  ]);
  await signInAs(page, server, await createUser(server, { birthYear: 1981, sex: 'male' }));
  await page.clock.setSystemTime('2027-06-15T03:00:00Z');
  await page.goto('/screenings');
  const getCard = (name) => page.getByRole('group', { name });

  await expect(getCard('Stomach cancer')).toContainText('Due this year');
  await expect(getCard('Colorectal cancer')).toContainText('Due in 2031');
  await getCard('Stomach cancer').getByRole('button').click();

  await expect(getButton(page, /속편한의원/)).toBeVisible();
  await expect(getButton(page, /숨편한의원/)).toBeHidden();
});
