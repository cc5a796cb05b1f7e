const apiPort = process.env.EXPO_PUBLIC_API_PORT;

/** `npm run dev` runs the API on a port of its own. Browser tests serve both from one origin. */
export const API_URL = apiPort
  ? `${location.protocol}//${location.hostname}:${apiPort}`
  : location.origin;
