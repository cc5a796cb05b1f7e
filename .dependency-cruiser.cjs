const TEST_FILES = '(\\.test\\.tsx?$|/test/)';
const NATIVE_ONLY_PACKAGES =
  'expo-notifications|expo-location|expo-secure-store|expo-sharing|expo-file-system|react-native-maps|react-native-permissions|react-native-webview|@react-native-community/datetimepicker';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'no-cross-app-imports',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid('packages-import-no-apps', { path: '^packages/' }, { path: '^apps/' }),
    forbid(
      'domain-imports-no-contract',
      { path: '^packages/domain/' },
      { path: '^packages/contract/' },
    ),
    forbid(
      'packages-do-no-io',
      { path: '^packages/', pathNot: TEST_FILES },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'shipped-code-imports-no-dev-or-test',
      { path: '^(apps|packages)/', pathNot: TEST_FILES },
      { path: ['^(dev|e2e|bench)/', '^apps/[^/]+/test/'] },
    ),
    forbid(
      'repos-are-private-to-their-module',
      { path: '^apps/api/src/modules/([^/]+)/', pathNot: TEST_FILES },
      { path: '\\.repo\\.ts$', pathNot: '^apps/api/src/modules/$1/' },
    ),
    forbid(
      'api-routes-hold-no-queries',
      { path: '\\.routes\\.ts$' },
      { path: ['^apps/api/src/db/schema/', 'node_modules/drizzle-orm/'] },
    ),
    forbid(
      'shared-client-code-imports-no-features',
      {
        path: '^apps/(mobile|console)/(components|lib|store|device|locales)/',
        pathNot: TEST_FILES,
      },
      { path: '^apps/[^/]+/(features|app)/' },
    ),
    forbid(
      'features-import-no-routes',
      { path: '^apps/[^/]+/features/' },
      { path: '^apps/[^/]+/app/' },
    ),
    forbid(
      'only-device-imports-native-packages',
      { path: '^apps/mobile/', pathNot: ['^apps/mobile/(device/native/|index\\.ts$)', TEST_FILES] },
      { path: [`node_modules/(${NATIVE_ONLY_PACKAGES})/`, '^apps/mobile/device/native/'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/[^/]+|dev/preview)/(dist|out|\\.next|\\.expo|node_modules)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
