import type { Device } from '@salpim/mobile/device/device';
import { API_URL } from '../api-url';
import { BrowserDateTimeInput } from './date-time-input';
import { BrowserEmbeddedPlayer } from './embedded-player';
import { browserFileSharer } from './file-sharer';
import { browserLocation } from './location';
import { BrowserFacilityMap } from './map';
import { browserNotifier } from './notifier';
import { browserSecureStore } from './secure-store';

export const browserDevice: Device = {
  apiUrl: API_URL,
  secureStore: browserSecureStore,
  notifier: browserNotifier,
  location: browserLocation,
  fileSharer: browserFileSharer,
  setAppearance(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  FacilityMap: BrowserFacilityMap,
  DateTimeInput: BrowserDateTimeInput,
  EmbeddedPlayer: BrowserEmbeddedPlayer,
};
