/** Keeps Expo and Next from contacting their vendors or rewriting project files. */
export const TOOL_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  NEXT_TELEMETRY_DISABLED: '1',
  BROWSER: 'none',
};
