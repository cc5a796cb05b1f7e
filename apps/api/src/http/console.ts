import type { Hono } from 'hono';
import type { HttpEnv } from './mount-routes';

export function mountConsole(hono: Hono<HttpEnv>): void {
  hono.get('/console', (context) => context.redirect('/console/'));
}
