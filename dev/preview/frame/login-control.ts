import { requestCode, signIn, signOut } from '@salpim/mobile/features/account/session-actions';
import { showErrorToast } from '@salpim/mobile/lib/errors';
import { goBack } from '@salpim/mobile/lib/navigation';
import { getSession } from '@salpim/mobile/store/session';
import { showToast } from '@salpim/mobile/store/toast';
import { API_URL } from '../api-url';
import { createElement, isWideWindow, pollLocation } from './dom';
import { createLoginButtons, fetchDevJson } from './test-logins';

/** Takes the same steps as a person: signs out, asks for a code and reads it from the inbox. */
async function switchToTestAccount(email: string): Promise<void> {
  if (getSession()?.user.email !== email) {
    if (getSession() && !(await signOut())) return;
    await requestCode(email);
    const { code } = await fetchDevJson<{ code: string }>(
      `/mail/latest-code?to=${encodeURIComponent(email)}`,
    );
    await signIn({ email, code });
  }
  if (location.pathname === '/welcome') goBack();
  showToast(`Signed in as ${email}`);
}

async function fillLoginMenu(container: HTMLElement): Promise<void> {
  const buttons = await createLoginButtons(window);
  if (!buttons) return;
  container.replaceChildren(
    createElement(
      'details',
      {},
      createElement('summary', {}, 'Test logins'),
      buttons,
      createElement('a', { href: `${API_URL}/dev/mail`, target: '_blank' }, 'Mail inbox'),
    ),
  );
}

/** Offers the test logins in the header of the sign-in screen when no frame shows them. */
export function installLoginControl(): void {
  window.switchToTestAccount = (email) => switchToTestAccount(email).catch(showErrorToast);

  const container = createElement('aside', { className: 'login-menu', lang: 'en', hidden: true });
  document.body.append(container);
  pollLocation(() => {
    const hasPanel = window.frameElement !== null && isWideWindow(window.parent);
    const isNeeded = location.pathname === '/sign-in' && !hasPanel;
    if (isNeeded && container.hidden) void fillLoginMenu(container);
    container.hidden = !isNeeded;
  });
}
