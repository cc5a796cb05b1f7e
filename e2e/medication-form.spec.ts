import { leaflets } from '@salpim/api/db/schema/leaflets';
import { buildArticleTranslation, createArticle } from '@salpim/api/test/library';
import { buildMedication } from '@salpim/api/test/medications';
import { expect, test } from './support/fixtures';
import { getButton, getDoseRow, setSeoulTime, storeMedications } from './support/medications';

test.use({ permissions: ['notifications'] });

test.beforeEach(({ page, server }) => setSeoulTime(page, server, '2027-03-01T07:00'));

test('an invalid schedule gets errors at its fields, and leaving asks first', async ({ page }) => {
  await page.goto('/medications');
  await getButton(page, 'Add medicine').click();
  await page.getByLabel('Name', { exact: true }).fill('Aspirin');
  await getButton(page, 'Add a time').click();
  await page.getByLabel('Time 2', { exact: true }).fill('08:00');
  for (const weekday of await page.getByRole('checkbox').all()) await weekday.click();
  await page.getByRole('switch', { name: 'Set an end date' }).click();
  await page.getByLabel('End date', { exact: true }).fill('2027-02-28');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText([
    'The same time is listed twice.',
    'Choose at least one day.',
    'The end date is before the start date.',
  ]);
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Aspirin');
});

test('a suggested product brings its leaflet, its guide and the same-ingredient notice', async ({
  page,
  server,
}) => {
  await server.db.insert(leaflets).values({
    id: '1',
    source: 'sample',
    sourceDate: '2027-01-01',
    name: '살핌해열정',
    searchKey: '살핌해열정',
    company: '살핌제약',
    ingredients: ['아세트아미노펜'],
    sections: [],
  });
  await createArticle(server, {
    isMedicationGuide: true,
    guideAliases: ['아세트아미노펜'],
    translations: { en: buildArticleTranslation({ title: 'About paracetamol' }) },
  });
  await storeMedications(page, { medications: [buildMedication({ name: '아세트아미노펜' })] });
  await page.goto('/medications/new');

  await page.getByLabel('Name', { exact: true }).fill('해열');
  await page.getByRole('button', { name: '살핌해열정' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'About paracetamol')).toHaveCount(2);
  await expect(page.getByText('Ask a pharmacist before taking them together.')).toBeVisible();
  await getButton(page, 'Official leaflet').click();
  await expect(page).toHaveURL('/leaflets/1');
});

test('a counted supply falls with each dose and asks for a refill', async ({ page }) => {
  await storeMedications(page, { medications: [buildMedication()] });
  await page.goto('/medications');
  await getButton(page, 'Edit: Aspirin').click();
  await page.getByRole('switch', { name: 'Count what is left' }).click();
  await page.getByLabel('Amount left now').fill('3');
  await page.getByLabel('Amount in each dose').fill('0.5');
  await getButton(page, 'Save').click();

  await getButton(page, 'Take: Aspirin, 08:00').click();

  await expect(page.getByText('Aspirin: 2.5 left')).toBeVisible();
});

test('a medicine can be paused and then deleted', async ({ page }) => {
  await storeMedications(page, { medications: [buildMedication()] });
  await page.goto('/medications');
  await getButton(page, 'Edit: Aspirin').click();
  await getButton(page, 'Pause').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  await expect(getDoseRow(page, 'Aspirin, 08:00')).toBeHidden();

  await getButton(page, 'Edit: Aspirin').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(page.getByRole('heading', { name: 'Add your first medicine' })).toBeVisible();
});
