import { getDistanceM, isInsideBox, type BoundingBox } from '@salpim/domain/distance';
import type { Coordinates } from '@salpim/domain/facility';
import { useFocusEffect } from 'expo-router';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { getDevice } from '../../device/device';
import type { LocationPermission } from '../../device/location';
import { showErrorToast } from '../../lib/errors';
import { i18next } from '../../lib/i18n';
import { showToast } from '../../store/toast';
import { useFindStore } from './find-store';

const POSITION_TIMEOUT_MS = 15_000;
// Includes Baengnyeongdo, Marado and Dokdo.
const KOREA_BOUNDS: BoundingBox = [124.5, 33, 132, 38.7];
// A smaller change is positioning noise, and must not reload the list that the user is reading.
const MIN_MOVEMENT_M = 200;

export type LocationProblem = Exclude<LocationPermission, 'granted'> | 'unavailable' | 'abroad';

interface LocationState {
  problem: LocationProblem | null;
  isLocating: boolean;
  isPromptDismissed: boolean;
}

export const useLocationStore = create<LocationState>(() => ({
  problem: null,
  isLocating: false,
  isPromptDismissed: false,
}));

let latestRequestId = 0;
let isInteractiveRequestPending = false;

function readPosition(isInteractive: boolean): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    getDevice()
      .location.getPosition({ isInteractive })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function resolvePosition(isInteractive: boolean): Promise<Coordinates | LocationProblem> {
  const { location } = getDevice();
  try {
    const permission = await (isInteractive
      ? location.requestPermission()
      : location.getPermission());
    if (permission !== 'granted') return permission;
    useLocationStore.setState({ isLocating: true, problem: null });
    const position = await readPosition(isInteractive);
    return isInsideBox(position, KOREA_BOUNDS) ? position : 'abroad';
  } catch {
    return 'unavailable';
  }
}

async function centerOnDevice(isInteractive: boolean): Promise<LocationProblem | null> {
  const requestId = ++latestRequestId;
  const { center } = useFindStore.getState();
  const result = await resolvePosition(isInteractive);
  if (requestId !== latestRequestId) return null;

  if (typeof result === 'string') {
    useLocationStore.setState({ isLocating: false, problem: result });
    return result;
  }
  useLocationStore.setState({ isLocating: false, problem: null });
  const wasCenterChangedMeanwhile = useFindStore.getState().center !== center;
  const isNoise =
    !isInteractive && center.source === 'device' && getDistanceM(center, result) < MIN_MOVEMENT_M;
  if (!wasCenterChangedMeanwhile && !isNoise)
    useFindStore.setState({ center: { ...result, source: 'device' } });
  return null;
}

export function openLocationSettings(): void {
  getDevice().location.openSettings().catch(showErrorToast);
}

/** Handles "Use my location": the only action that shows the system's permission dialog. */
export async function requestDeviceLocation(): Promise<void> {
  isInteractiveRequestPending = true;
  const problem = await centerOnDevice(true);
  isInteractiveRequestPending = false;
  if (!problem || problem === 'undetermined') return;

  const settingsAction = {
    label: i18next.t('find:location.openSettings'),
    onPress: openLocationSettings,
  };
  showToast(
    i18next.t(`find:location.title.${problem}`),
    problem === 'blocked' ? settingsAction : undefined,
  );
}

/** Follows the device without any dialog, unless the user has chosen another centre. */
export async function refreshDeviceLocation(): Promise<void> {
  const { source } = useFindStore.getState().center;
  // Closing the permission dialog also brings the app to the foreground.
  if (isInteractiveRequestPending || source === 'area' || source === 'map') return;
  await centerOnDevice(false);
}

function followDeviceLocation(): () => void {
  void refreshDeviceLocation();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') void refreshDeviceLocation();
  });
  return () => subscription.remove();
}

export function useDeviceLocation(): void {
  useFocusEffect(followDeviceLocation);
}

/** Returns the problem to explain, while the search depends on a position that is missing. */
export function useLocationProblem(): LocationProblem | null {
  const { problem, isPromptDismissed } = useLocationStore();
  const source = useFindStore(({ center }) => center.source);
  return !isPromptDismissed && (source === 'default' || source === 'device') ? problem : null;
}
