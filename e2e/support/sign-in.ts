/** Completes the e-mail and code steps of the open sign-in screen. */
export async function submitMailedCode(page, server, email: string) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.waitFor();
  await codeField.fill(server.mail.findLatestCode(email));
}
