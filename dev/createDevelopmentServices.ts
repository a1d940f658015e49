import { NativeModules, Platform } from 'react-native';

import { createNativeServices } from '@core/services/createNativeServices';
import type { Services } from '@core/services/types';

import { browser } from './preview/browser';
import { createPreviewServices } from './preview/previewServices';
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
  return Platform.OS === 'web'
    ? createPreviewServices(buildServiceUrl('previewProxy'))
    : createNativeServices(buildServiceUrl('server'));
}
