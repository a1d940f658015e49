import type { GoogleSignInService } from '@core/services/vendorTypes';

import type { ApiClient } from './stack/ApiClient';

export interface FakeGoogleSignIn extends GoogleSignInService {
  selectAccount(email: string): void;
}

/** Returns ID tokens that the mock Google signs, so the server verifies them as in production. */
export function createFakeGoogleSignIn(mockServer: ApiClient): FakeGoogleSignIn {
  let selectedEmail = 'nora@studiolumen.example';
  return {
    requestIdToken: () =>
      mockServer.post('/google/id-token', { name: 'Nora Berger', email: selectedEmail }),
    selectAccount(email) {
      selectedEmail = email;
    },
  };
}
