import { readdirSync } from 'node:fs';

/** Lists the route patterns that the files of `appDirectory` define, such as `/articles/[id]`. */
export function listRoutes(appDirectory: string): string[] {
  return readdirSync(appDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '')}`)
    .sort();
}
