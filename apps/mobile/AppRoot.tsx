import { ExpoRoot } from 'expo-router';

// Separate from the entry point's side effects, so that Fast Refresh can reload the route context.
export function AppRoot() {
  return <ExpoRoot context={require.context('./app')} />;
}
