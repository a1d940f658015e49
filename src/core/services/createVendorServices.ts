import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createAndroidPush } from './androidPush';
import { createIosPush } from './iosPush';
import { createStoreBilling } from './storeBilling';
import type { DeviceServices } from './types';
import type { GoogleSignInService, VendorServices } from './vendorTypes';

interface VendorSettings {
  googleWebClientId?: string;
  googleIosClientId?: string;
  termsUrl?: string;
  privacyUrl?: string;
}

function createGoogleSignIn(settings: VendorSettings): GoogleSignInService {
  return {
    async requestIdToken() {
      GoogleSignin.configure({
        webClientId: settings.googleWebClientId,
        iosClientId: settings.googleIosClientId,
      });
      await GoogleSignin.hasPlayServices();
      // Google would otherwise reuse the previous account without asking.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      return isSuccessResponse(response) ? response.data.idToken : null;
    },
  };
}

export function createVendorServices(
  device: DeviceServices,
  settings: VendorSettings,
): VendorServices {
  return {
    billing: {
      ...createStoreBilling(),
      termsUrl: settings.termsUrl,
      privacyUrl: settings.privacyUrl,
    },
    push: Platform.OS === 'ios' ? createIosPush() : createAndroidPush(device),
    googleSignIn: createGoogleSignIn(settings),
  };
}
