import { test as base, expect } from '@playwright/test';
import { skipWelcome } from './app-storage';
import { collectConsoleProblems } from './console-problems';
import { startPreviewServer } from './preview-server';

/** Each test gets its own API and empty database, and fails on any console error or warning. */
export const test = base.extend({
  isFirstRun: [false, { option: true }],

  server: async ({}, provide) => {
    const server = await startPreviewServer();
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  page: async ({ page, server, isFirstRun }, provide) => {
    const problems = await collectConsoleProblems(page.context());
    if (!isFirstRun) await skipWelcome(page, server);
    await provide(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
