import { test as baseTest, expect } from '@playwright/test';

function isExternalUrl(url: string): boolean {
  // `blob:` and `data:` URLs have no hostname.
  return !['', '127.0.0.1'].includes(new URL(url).hostname);
}

/** Fails a test on an uncaught page error and on any request that leaves loopback. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const requestUrls: string[] = [];
    const pageErrors: Error[] = [];
    context.on('request', request => requestUrls.push(request.url()));
    context.on('page', page => page.on('websocket', socket => requestUrls.push(socket.url())));
    context.on('weberror', webError => pageErrors.push(webError.error()));

    await runTest(context);

    expect(requestUrls.filter(isExternalUrl), 'requests outside loopback').toEqual([]);
    expect(
      pageErrors.map(error => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },
});

export { expect };
