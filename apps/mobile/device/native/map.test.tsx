import { Platform } from 'react-native';
import { NativeFacilityMap } from './map';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapsKey: false } } }));

test('without a Google Maps key, only iOS has a map', () => {
  expect(NativeFacilityMap !== null).toBe(Platform.OS === 'ios');
});
