import { Hono } from 'hono';
import { html } from 'hono/html';
import type { CaughtMessage, MailCatcher } from './mail-catcher';

const MAX_SHOWN_MESSAGES = 50;

// The `html` tag escapes every interpolated string.
function renderMessage({ to, subject, text, receivedAt }: CaughtMessage) {
  return html`<article>
    <h2>${subject}</h2>
    <p>To ${to} at ${new Date(receivedAt).toLocaleTimeString('en-GB')}</p>
    <pre>${text}</pre>
  </article>`;
}

function renderInbox(messages: CaughtMessage[]) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Salpim mail inbox</title>
        <style>
          :root {
            color-scheme: light dark;
            font:
              15px/1.5 system-ui,
              sans-serif;
          }
          main {
            max-width: 640px;
            margin: 32px auto;
            padding: 0 12px;
          }
          article {
            margin: 12px 0;
            padding: 16px;
            border: 1px solid #8884;
            border-radius: 20px;
          }
          h2,
          article p {
            margin: 0;
          }
          h2 {
            font-size: 17px;
          }
          p {
            opacity: 0.75;
          }
          pre {
            margin: 12px 0 0;
            font: inherit;
            white-space: pre-wrap;
            overflow-wrap: anywhere;
          }
        </style>
      </head>
      <body>
        <main>
          <h1>Mail inbox</h1>
          <p>Mail from the dev server arrives here and goes no further. <a href="">Reload</a></p>
          ${messages.length > 0 ? messages.map(renderMessage) : 'No mail yet. Ask for a sign-in code, then reload.'}
        </main>
      </body>
    </html>`;
}

export function createInboxRoutes(mail: MailCatcher) {
  return new Hono()
    .get('/', (context) => context.html(renderInbox(mail.messages.slice(0, MAX_SHOWN_MESSAGES))))
    .get('/messages', (context) => context.json(mail.messages))
    .get('/latest-code', (context) =>
      context.json({ code: mail.findLatestCode(context.req.query('to') ?? '') }),
    );
}
