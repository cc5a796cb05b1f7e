import { ScreenErrorBoundary } from '../features/shell/ScreenErrorBoundary';

export { CrashScreen as ErrorBoundary } from '../features/shell/CrashScreen';
export { RootLayout as default } from '../features/shell/RootLayout';

export const unstable_settings = {
  // A deep link opens on top of the tabs, so that Back has somewhere to go.
  anchor: '(tabs)',
  screenErrorBoundary: ScreenErrorBoundary,
};
