import type { LinkService } from '@core/services/types';

type MessageListener = (event: { data: unknown }) => void;

const browserWindow = globalThis as unknown as {
  open(url: string): unknown;
  addEventListener(type: 'message', listener: MessageListener): void;
  removeEventListener(type: 'message', listener: MessageListener): void;
};

/** A browser cannot open `deskbell://`, so the proxy's sign-in pages post that link as a message. */
export function createPreviewLinks(proxyUrl: string): LinkService {
  return {
    openSignInPage: async url => browserWindow.open(url.replace(new URL(url).origin, proxyUrl)),
    subscribeToLinks(listener) {
      const handleMessage: MessageListener = ({ data }) =>
        typeof data === 'string' && listener(data);
      browserWindow.addEventListener('message', handleMessage);
      return () => browserWindow.removeEventListener('message', handleMessage);
    },
  };
}
