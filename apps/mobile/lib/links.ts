import { isAllowedLink } from '@salpim/domain/links';
import { openURL } from 'expo-linking';
import { showToast } from '../store/toast';
import { i18next } from './i18n';

function showLinkError(): void {
  showToast(i18next.t('error.link'));
}

export function openLink(url: string): void {
  if (isAllowedLink(url)) openURL(url).catch(showLinkError);
  else showLinkError();
}

export function dialPhone(phoneNumber: string): void {
  openLink(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
}
