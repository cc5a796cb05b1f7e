import { createSmtpMailer } from '@salpim/api/common/mailer';
import { expect, onTestFinished, test } from 'vitest';
import { createInboxRoutes } from './inbox';
import { startMailCatcher } from './mail-catcher';

test('the inbox page shows markup in a mail as text', async () => {
  const mail = await startMailCatcher();
  onTestFinished(() => mail.stop());
  const mailer = createSmtpMailer({ SMTP_URL: mail.smtpUrl, MAIL_FROM: 'sender@example.test' });
  await mailer.send({ to: 'reader@example.test', subject: '<b>Subject</b>', text: '<b>Body</b>' });

  const page = await (await createInboxRoutes(mail).request('/')).text();

  expect(page).toContain('&lt;b&gt;Body&lt;/b&gt;');
  expect(page).not.toContain('<b>');
});
