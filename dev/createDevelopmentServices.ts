import { NativeModules, Platform } from 'react-native';

import { createNativeServices } from '@core/services/createNativeServices';
import type { Services } from '@core/services/types';

import { createFakeBilling } from './fakeBilling';
import { createFakeGoogleSignIn } from './fakeGoogleSignIn';
import { createFakePush } from './fakePush';
import { browser } from './preview/browser';
import { createPreviewServices } from './preview/previewServices';
import { ApiClient } from './stack/ApiClient';
import { DEFAULT_PORTS } from './stack/ports';

/** The development services run on Metro's host, at fixed distances from its port. */
function buildServiceUrl(name: keyof typeof DEFAULT_PORTS): string {
  const metroUrl = new URL(
    Platform.OS === 'web'
      ? browser.location.href
      : NativeModules.SourceCode.getConstants().scriptURL,
  );
  return `http://${metroUrl.hostname}:${Number(metroUrl.port) - DEFAULT_PORTS.metro + DEFAULT_PORTS[name]}`;
}

export function createDevelopmentServices(): Services {
  const mockServer = new ApiClient(buildServiceUrl('mockServer'));
  const deviceServices =
    Platform.OS === 'web'
      ? createPreviewServices(buildServiceUrl('previewProxy'))
      : createNativeServices(buildServiceUrl('server'));
  const services = {
    ...deviceServices,
    billing: createFakeBilling(mockServer, deviceServices.storage),
    push: createFakePush(),
    googleSignIn: createFakeGoogleSignIn(mockServer),
  };
  // For the debugger's console and the end-to-end tests: `deskbell.billing.setStatus('grace')`.
  Object.assign(globalThis, { deskbell: services });
  return services;
}
