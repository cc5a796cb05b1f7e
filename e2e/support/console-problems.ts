// Chromium logs every error response, and tests cause those on purpose.
const HTTP_FAILURE_PATTERN = /^Failed to load resource/;

/** Returns a live list of a browser context's uncaught errors, console errors and warnings. */
export async function collectConsoleProblems(context): Promise<string[]> {
  // Without its sockets, a running bundler cannot reload the page in the middle of a test.
  if (process.env.PREVIEW_URL) await context.routeWebSocket(/./, () => {});

  const problems: string[] = [];
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !HTTP_FAILURE_PATTERN.test(message.text())) problems.push(message.text());
  });
  return problems;
}
