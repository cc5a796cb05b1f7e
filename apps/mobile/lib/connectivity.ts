import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getDevice } from '../device/device';

/** Feeds network and foreground changes to TanStack Query. Returns the function that unsubscribes. */
export function watchConnectivity(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${getDevice().apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  const unsubscribeNetInfo = NetInfo.addEventListener((state) =>
    onlineManager.setOnline(state.isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
