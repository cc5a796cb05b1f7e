export * from '../fake-expo-notifications';
