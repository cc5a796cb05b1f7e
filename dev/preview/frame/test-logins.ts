import { API_URL } from '../api-url';
import { createElement } from './dom';

interface TestAccount {
  label: string;
  email: string;
}

declare global {
  interface Window {
    /** Set in the window that runs the app, so that the frame around it can call it. */
    switchToTestAccount?: (email: string) => Promise<void>;
  }
}

export async function fetchDevJson<Body>(path: string): Promise<Body> {
  const response = await fetch(`${API_URL}/dev${path}`);
  if (!response.ok) throw new Error(`GET /dev${path} responded with ${response.status}`);
  return (await response.json()) as Body;
}

/** Resolves null when the database has no test accounts or the dev server is unreachable. */
export async function createLoginButtons(appWindow: Window): Promise<HTMLElement | null> {
  const accounts = await fetchDevJson<TestAccount[]>('/accounts').catch(() => []);
  if (accounts.length === 0) return null;

  const fieldset = createElement('fieldset', {
    className: 'test-logins',
    ariaLabel: 'Test logins',
  });
  async function switchAccount(email: string): Promise<void> {
    fieldset.disabled = true;
    await appWindow.switchToTestAccount?.(email);
    fieldset.disabled = false;
  }
  for (const { label, email } of accounts) {
    fieldset.append(
      createElement(
        'button',
        { onclick: () => switchAccount(email) },
        createElement('strong', {}, label),
        ' ',
        email,
      ),
    );
  }
  return fieldset;
}
