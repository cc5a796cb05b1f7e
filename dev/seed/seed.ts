import type { Services } from '@salpim/api/common/services';
import { users } from '@salpim/api/db/schema/users';
import { loadStarterContent } from '@salpim/api/modules/starter-content/starter-content.service';
import { eq } from 'drizzle-orm';
import { TEST_ACCOUNTS } from '../test-accounts';
import { seedAccounts } from './accounts';
import { seedFacilities } from './facilities';
import { seedLeaflets } from './leaflets';
import { seedLibrary } from './library';
import { seedMedications } from './medications';
import { seedQuestions } from './questions';
import { ensureQuizCalendar } from './quiz';
import { seedRewards } from './rewards';

const SEED_STEPS = [
  seedFacilities,
  seedAccounts,
  seedQuestions,
  seedLibrary,
  seedLeaflets,
  seedMedications,
  seedRewards,
];

/** Loads sample data into a database that has no accounts. Any other database gets none. */
export async function seedSampleData(services: Services): Promise<void> {
  const { db } = services;
  await loadStarterContent(services);
  if ((await db.$count(users)) === 0) {
    for (const runStep of SEED_STEPS) await runStep(services);
    await services.facilityCatalog.refresh();
  }
  const isSampleDatabase =
    (await db.$count(users, eq(users.email, TEST_ACCOUNTS.operator.email))) > 0;
  if (isSampleDatabase) await ensureQuizCalendar(services);
}
