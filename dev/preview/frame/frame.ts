import { API_URL } from '../api-url';
import { createElement, isWideWindow, pollLocation } from './dom';
import { createLoginButtons } from './test-logins';

const LINKS = {
  'Staff console': '/console/',
  'Mail inbox': '/dev/mail',
  'API description': '/v1/openapi.json',
};

export function shouldShowFrame(): boolean {
  return window.parent === window && isWideWindow(window);
}

async function createPanel(appWindow: Window): Promise<HTMLElement> {
  const buttons = await createLoginButtons(appWindow);
  const hint = buttons
    ? 'Choose an account to sign in with its mailed code, or sign up with any address and read the code in the mail inbox.'
    : 'This database has no test accounts. Sign up with any address and read the code in the mail inbox.';
  const links = Object.entries(LINKS).map(([label, path]) =>
    createElement('a', { href: API_URL + path, target: '_blank' }, label),
  );
  return createElement(
    'aside',
    { className: 'preview-panel' },
    createElement('h1', {}, 'Salpim preview'),
    createElement('p', {}, hint),
    buttons ?? '',
    createElement('nav', {}, ...links),
  );
}

/** Runs the app in an iframe, which gives it a phone-sized window for layout and modals. */
export async function showFrame(): Promise<void> {
  const iframe = createElement('iframe', {
    src: location.href,
    title: 'Salpim',
    allowFullscreen: true,
  });
  const frame = createElement('main', { className: 'preview-frame' }, iframe);
  document.body.replaceChildren(frame);
  const appWindow = iframe.contentWindow;
  if (!appWindow) throw new Error('The preview iframe has no contentWindow');

  pollLocation(() => {
    const { href, protocol } = appWindow.location;
    if (protocol === location.protocol && href !== location.href)
      history.replaceState(null, '', href);
  });
  // The test logins call into the app, so they appear once it has loaded.
  await new Promise((resolve) => iframe.addEventListener('load', resolve, { once: true }));
  frame.append(await createPanel(appWindow));
}
