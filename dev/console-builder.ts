import { spawn, type ChildProcess } from 'node:child_process';
import { watch } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { MiddlewareHandler } from 'hono';
import { TOOL_ENV } from './tool-env';

const CONSOLE_DIRECTORY = new URL('../apps/console/', import.meta.url);
const SOURCE_DIRECTORIES = ['app', 'components', 'features', 'lib', 'locales', 'store'];

/**
 * Builds the console in the background, and again on the first page load after its source changes.
 * The API then serves the export as it does in production, with the same cookie and policy.
 */
export function createConsoleBuilder() {
  let activeBuild: ChildProcess | undefined;
  let isOutdated = false;
  let hasFailed = false;

  function startBuild(): void {
    const nextCli = fileURLToPath(import.meta.resolve('next/dist/bin/next'));
    isOutdated = false;
    activeBuild = spawn(process.execPath, [nextCli, 'build'], {
      cwd: CONSOLE_DIRECTORY,
      env: { ...process.env, ...TOOL_ENV },
      stdio: ['ignore', 'ignore', 'inherit'],
    }).on('exit', (exitCode) => {
      activeBuild = undefined;
      hasFailed = exitCode !== 0;
    });
  }

  const requireBuild: MiddlewareHandler = async (context, next) => {
    const isPageLoad = context.req.header('Accept')?.includes('text/html');
    if (isOutdated && isPageLoad && !activeBuild) startBuild();

    if (activeBuild) {
      return context.text('Building the console. This page reloads when it is ready.', 503, {
        Refresh: '2',
      });
    }
    if (hasFailed) {
      return context.text('The console build failed. Its errors are in the terminal.', 500);
    }
    await next();
  };

  const watchers = SOURCE_DIRECTORIES.map((name) =>
    watch(fileURLToPath(new URL(name, CONSOLE_DIRECTORY)), { recursive: true }, () => {
      isOutdated = true;
    }),
  );

  return {
    startBuild,
    requireBuild,
    stop(): void {
      for (const watcher of watchers) watcher.close();
      activeBuild?.kill();
    },
  };
}
