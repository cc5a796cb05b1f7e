import './notification-banner.css';
import { i18next } from '@salpim/mobile/lib/i18n';

interface BannerButton {
  label: string;
  onPress?: () => void;
}

const tray = Object.assign(document.createElement('div'), { className: 'notification-tray' });

/** Draws a notification in the page, because a page's own notifications cannot have buttons. */
export function showBanner(content: BannerButton, actions: BannerButton[] = []): void {
  const banner = Object.assign(document.createElement('div'), {
    className: 'notification-banner',
    role: 'alertdialog',
    ariaLabel: content.label,
  });
  for (const { label, onPress } of [content, ...actions, { label: i18next.t('close') }]) {
    const button = Object.assign(document.createElement('button'), { textContent: label });
    button.addEventListener('click', () => {
      banner.remove();
      onPress?.();
    });
    banner.append(button);
  }
  tray.prepend(banner);
  document.body.append(tray);
}

export function clearBanners(): void {
  tray.replaceChildren();
}
