import Constants from 'expo-constants';
import { Appearance } from 'react-native';
import { z } from 'zod';
import type { Device } from '../device';
import { NativeDateTimeInput } from './date-time-input';
import { NativeEmbeddedPlayer } from './embedded-player';
import { nativeFileSharer } from './file-sharer';
import { nativeLocation } from './location';
import { NativeFacilityMap } from './map';
import { nativeNotifier } from './notifier';
import { nativeSecureStore } from './secure-store';

const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);

export const nativeDevice: Device = {
  apiUrl,
  secureStore: nativeSecureStore,
  notifier: nativeNotifier,
  location: nativeLocation,
  fileSharer: nativeFileSharer,
  setAppearance: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  FacilityMap: NativeFacilityMap,
  DateTimeInput: NativeDateTimeInput,
  EmbeddedPlayer: NativeEmbeddedPlayer,
};
