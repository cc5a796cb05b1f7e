import type { NextConfig } from 'next';

export default {
  output: 'export',
  basePath: '/console',
  trailingSlash: true,
  // `npm run typecheck` checks types, so the build does not repeat it.
  typescript: { ignoreBuildErrors: true },
} satisfies NextConfig;
