import type { ComponentType } from 'react';
import type { DateTimeInputProps } from './date-time-input';
import type { EmbeddedPlayerProps } from './embedded-player';
import type { FileSharer } from './file-sharer';
import type { LocationProvider } from './location';
import type { FacilityMapProps } from './map';
import type { Notifier } from './notifier';
import type { SecureStore } from './secure-store';

/** Everything that the app needs from its platform. The entry point passes it to `start`. */
export interface Device {
  apiUrl: string;
  secureStore: SecureStore;
  notifier: Notifier;
  location: LocationProvider;
  fileSharer: FileSharer;
  /** Makes the platform's own controls, such as keyboards and pickers, follow the app's theme. */
  setAppearance: (theme: 'system' | 'light' | 'dark') => void;
  /** Null where no map can be shown. */
  FacilityMap: ComponentType<FacilityMapProps> | null;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  EmbeddedPlayer: ComponentType<EmbeddedPlayerProps>;
}

let currentDevice: Device | undefined;

export function setDevice(device: Device): void {
  currentDevice = device;
}

export function getDevice(): Device {
  if (!currentDevice) throw new Error('getDevice() was called before start(device)');
  return currentDevice;
}
