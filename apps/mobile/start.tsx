import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './AppRoot';
import { setDevice, type Device } from './device/device';

export function start(device: Device): void {
  setDevice(device);
  void preventAutoHideAsync();
  registerRootComponent(AppRoot);
}
