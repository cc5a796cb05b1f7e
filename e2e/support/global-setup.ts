import { execSync } from 'node:child_process';
import { createTestDatabase } from '@salpim/api/test/database';
import { TOOL_ENV } from '../../dev/tool-env';

export function exportPreview() {
  execSync('npx expo export --platform web', {
    cwd: new URL('../../dev/preview', import.meta.url),
    env: { ...process.env, ...TOOL_ENV },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildForProduction() {
  execSync('npm run build -- --output-logs errors-only', {
    cwd: new URL('../..', import.meta.url),
    stdio: 'inherit',
  });
}

export default async function prepareBrowserTests() {
  // Fails before the slow export when PostgreSQL cannot be reached.
  const database = await createTestDatabase({ migrate: false });
  await database.drop();

  if (process.env.PREVIEW_URL) return;
  exportPreview();
  buildForProduction();
}
