import { Hono } from 'hono';
import type { MailCatcher } from './mail-catcher';

export function createInboxRoutes(mail: MailCatcher) {
  return new Hono().get('/messages', (context) => context.json(mail.messages));
}
