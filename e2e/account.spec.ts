import { createFacility } from '@salpim/api/test/facilities';
import { syncSampleMedication } from '@salpim/api/test/personal-data';
import { createUser } from '@salpim/api/test/users';
import { signInAs } from './support/app-storage';
import { expect, test } from './support/fixtures';

const pollStorage = (page) => expect.poll(() => page.evaluate(() => JSON.stringify(localStorage)));

async function openMeWithMedicine(page, server) {
  const user = await createUser(server);
  await syncSampleMedication(server, user);
  await signInAs(page, server, user);
  await page.goto('/me');
  await pollStorage(page).toContain('Private medicine');
  return user;
}

test('cancelling a deletion restores the medicines that it cleared', async ({ page, server }) => {
  await openMeWithMedicine(page, server);
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await expect(page.getByText('What happens when you delete')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page).toHaveURL('/me');
  await pollStorage(page).not.toContain('Private medicine');

  await page.getByRole('button', { name: 'Cancel deletion' }).click();

  await pollStorage(page).toContain('Private medicine');
});

test('a deletion requested on another phone clears this one at its next call', async ({
  page,
  server,
}) => {
  const user = await openMeWithMedicine(page, server);
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await user.post('/v1/me/deletion');

  await page.getByRole('switch', { name: 'Tell me by e-mail' }).click();

  await pollStorage(page).not.toContain('Private medicine');
});

test('a phone that missed the whole deletion clears at its next start', async ({
  page,
  server,
}) => {
  const user = await openMeWithMedicine(page, server);
  await page.goto('/health');
  const operator = await createUser(server, { role: 'operator' });
  await user.post('/v1/me/deletion');
  await operator.post(`/v1/staff/deletions/${user.id}/erase`);

  await page.goto('/me');

  await expect(page.getByText('This account has been erased.')).toBeVisible();
  await pollStorage(page).not.toMatch(new RegExp(`Private medicine|${user.id}`));
});

test('a doctor applies and hears of the verification from the bell', async ({ page, server }) => {
  await createFacility(server, { name: '맑은피부과의원' });
  const applicant = await createUser(server);
  const operator = await createUser(server, { role: 'operator' });
  await signInAs(page, server, applicant);
  await page.goto('/doctor/apply');
  await page.getByRole('searchbox').fill('맑은');
  await page.getByRole('button', { name: '맑은피부과의원' }).click();
  await page.getByRole('combobox', { name: 'Specialty' }).selectOption('dermatology');
  await page.getByRole('textbox', { name: 'Real name' }).fill('김서연');
  await page.getByRole('textbox', { name: 'Licence number' }).fill('104857');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByRole('heading', { name: 'Awaiting verification' })).toBeVisible();

  await operator.post(`/v1/staff/doctors/${applicant.id}/verify`, { version: 1 });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Your licence has been verified' }).click();

  await expect(page.getByRole('heading', { name: 'Licence verified' })).toBeVisible();
});
