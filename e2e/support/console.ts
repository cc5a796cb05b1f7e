import { issueSession } from '@salpim/api/modules/auth/session.service';
import { submitMailedCode } from './sign-in';

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** Sets the refresh cookie of `user`. The console is signed in from the next `page.goto`. */
export async function signInToConsole(page, server, user: { id: string }) {
  const { refreshToken } = await issueSession(server.services, server.db, user.id);
  await page.context().addCookies([
    {
      name: 'salpim_refresh',
      value: refreshToken,
      domain: new URL(server.url).hostname,
      path: '/v1/auth/console',
      httpOnly: true,
    },
  ]);
}

/** Completes the e-mail and code steps of the console's sign-in page. */
export async function submitConsoleCode(page, server, email: string) {
  await submitMailedCode(page, server, email);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export function getMenuLink(page, name: string) {
  return page.getByRole('navigation', { name: 'Menu' }).getByRole('link', { name });
}

export function getButton(scope, name: string) {
  return scope.getByRole('button', { name, exact: true });
}
