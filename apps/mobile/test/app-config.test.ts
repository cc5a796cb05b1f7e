import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { TOOL_ENV } from '../../../dev/tool-env';

const output = execSync('npx expo config --type introspect --json', {
  cwd: join(__dirname, '..'),
  env: { ...process.env, ...TOOL_ENV },
});
const config = JSON.parse(output.toString());

const listPurposeKeys = (plist) =>
  Object.keys(plist).filter((key) => key.endsWith('UsageDescription'));

test('Android asks only for the permissions that the app uses', () => {
  const permissions = config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter((entry) => entry.$['tools:node'] !== 'remove')
    .map((entry) => entry.$['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('iOS asks only for location while in use', () => {
  expect(listPurposeKeys(config.ios.infoPlist)).toEqual(['NSLocationWhenInUseUsageDescription']);
});

test.each(['ko', 'en'])('every iOS purpose text exists in %s', (language) => {
  expect(listPurposeKeys(config.locales[language].ios)).toEqual(
    listPurposeKeys(config.ios.infoPlist),
  );
});

test('iOS has no entitlement or background mode', () => {
  expect(config.ios.entitlements ?? {}).toEqual({});
  expect(config.ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});
