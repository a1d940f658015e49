import type { IncomingMessage, ServerResponse } from 'node:http';

import type { StackConfig } from './config';

const DEEP_LINK_SCRIPT = `<script>
  document.querySelector('a[href^="deskbell:"]')?.addEventListener('click', event => {
    event.preventDefault();
    opener.postMessage(event.currentTarget.href, '*');
    close();
  });
</script>`;

/** Serves a channel sign-in page so that its callback and its deep link reach the preview. */
export async function proxySignInPage(
  config: StackConfig,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const page = await fetch(config.serverUrl + request.url);
  const html = (await page.text()).replace(
    encodeURIComponent(config.serverUrl),
    encodeURIComponent(`http://${request.headers.host}`),
  );
  response.writeHead(page.status, { 'Content-Type': 'text/html' }).end(html + DEEP_LINK_SCRIPT);
}
