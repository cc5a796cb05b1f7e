import type { Services } from '../common/services';
import { purgeExpiredTokens } from '../modules/auth/session.service';
import { purgeExpiredCodes } from '../modules/auth/sign-in.service';
import { eraseDueAccounts } from '../modules/deletion/erasure.service';
import { sendDueMails } from '../modules/outbox/outbox.service';
import { closeExpiredQuestions } from '../modules/questions/closing.service';
import { startJobRunner, type Job } from './job-runner';

const POLL_INTERVAL_MS = 5000;

const JOBS: Job[] = [
  { name: 'close-questions', intervalSec: 60, run: closeExpiredQuestions },
  { name: 'erase-accounts', intervalSec: 60, run: eraseDueAccounts },
  { name: 'send-mail', intervalSec: 10, run: sendDueMails },
  { name: 'purge-codes', intervalSec: 600, run: purgeExpiredCodes },
  { name: 'purge-tokens', intervalSec: 600, run: purgeExpiredTokens },
];

export function startJobs(services: Services) {
  return startJobRunner(services, JOBS, POLL_INTERVAL_MS);
}
