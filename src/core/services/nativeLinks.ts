import { Linking } from 'react-native';

import type { LinkService } from './types';

export const nativeLinks: LinkService = {
  // Meta's JavaScript SDK opens a second window, which an in-app browser does not support.
  openSignInPage: url => Linking.openURL(url),
  subscribeToLinks(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
