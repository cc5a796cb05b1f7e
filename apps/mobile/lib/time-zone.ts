import type { TimeZone } from '@salpim/domain/medications/local-time';

/** Follows the phone's zone setting, which can change while the app runs. */
export const phoneTimeZone: TimeZone = (instant) => -new Date(instant).getTimezoneOffset();
