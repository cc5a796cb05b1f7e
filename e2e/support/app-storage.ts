import { issueSession } from '@salpim/api/modules/auth/session.service';

/** Writes to the app's storage from a page of the same origin that does not start the app. */
async function setStorageItems(page, server, items: Record<string, string>) {
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    Object.entries(items),
  );
}

export async function skipWelcome(page, server) {
  await setStorageItems(page, server, {
    'salpim.preferences': JSON.stringify({ state: { hasSeenWelcome: true }, version: 1 }),
  });
}

/** Stores a session for `user`. The app is signed in from the next `page.goto`. */
export async function signInAs(page, server, user: { id: string }) {
  const session = await issueSession(server.services, server.db, user.id);
  await setStorageItems(page, server, {
    'salpim.installed': 'true',
    'salpim.session.v1': JSON.stringify(session),
  });
}
