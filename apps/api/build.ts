import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    cli: 'src/cli.ts',
    'import-worker': 'src/modules/imports/runs/import-worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspace packages ship as TypeScript source, so only they are bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@salpim/')),
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
