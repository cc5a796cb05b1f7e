// Exports the iOS and Android bundles, and fails if one is too large or holds dev or test code.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { TOOL_ENV } from './tool-env';

const APP_DIRECTORY = join(import.meta.dirname, '../apps/mobile');
const MAX_BYTECODE_BYTES = 6_000_000;

// Source map paths start at the repository root.
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|apps\/(api|console|mobile\/test))\/|\.test\.tsx?$|\/leaflet\//;
const ENTRY_SOURCE = '/apps/mobile/index.ts';

function checkBundle(platform: string): void {
  const directory = join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no Hermes bytecode`);

  const bundlePath = join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(ENTRY_SOURCE))
    throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);

  const { size } = statSync(bundlePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
  );
  if (size >= MAX_BYTECODE_BYTES)
    throw new Error(`The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`);
}

execSync('npx expo export --platform ios --platform android --source-maps', {
  cwd: APP_DIRECTORY,
  env: { ...process.env, ...TOOL_ENV },
  stdio: ['ignore', 'ignore', 'inherit'],
});
checkBundle('ios');
checkBundle('android');
