import type { Coordinates } from '@salpim/domain/facility';

/** `denied` may be requested again; `blocked` can only be changed in the system settings. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationProvider {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /**
   * Has no timeout of its own. With `isInteractive`, the system may ask the user to turn on
   * location services.
   */
  getPosition: (options: { isInteractive: boolean }) => Promise<Coordinates>;
  openSettings: () => Promise<void>;
}
