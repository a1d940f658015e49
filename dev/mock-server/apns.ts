import { Router } from 'express';
import type { Request } from 'express';

import type { StackConfig } from '../stack/config';
import { createSigningKey, getBearerToken } from './jwt';

const TEAM_ID = 'MOCKTEAM01';
const BUNDLE_ID = 'com.deskbell.app';
const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;
const key = createSigningKey('ES256');

export function buildApnsEnvironment(config: StackConfig): Record<string, string> {
  return {
    APNS_KEY: key.privatePem,
    APNS_KEY_ID: key.id,
    APNS_TEAM_ID: TEAM_ID,
    APNS_URL: `${config.mockServerUrl}/apns`,
  };
}

function findRequestError(
  request: Request<{ token: string }>,
): { status: number; reason: string } | null {
  if (key.verifyToken(getBearerToken(request))?.iss !== TEAM_ID) {
    return { status: 403, reason: 'InvalidProviderToken' };
  }
  if (!/^[0-9a-f]{64}$/.test(request.params.token)) {
    return { status: 400, reason: 'BadDeviceToken' };
  }
  if (request.get('apns-topic') !== BUNDLE_ID) {
    return { status: 400, reason: 'DeviceTokenNotForTopic' };
  }
  if (Buffer.byteLength(request.get('apns-collapse-id') ?? '') > MAX_COLLAPSE_ID_BYTES) {
    return { status: 400, reason: 'BadCollapseId' };
  }
  if (Number(request.get('content-length')) > MAX_PAYLOAD_BYTES) {
    return { status: 413, reason: 'PayloadTooLarge' };
  }
  return null;
}

/** A GET on a device's path lists the payloads that were accepted for it. */
export function createApnsRouter(): Router {
  const payloadsByToken = new Map<string, unknown[]>();
  const listPayloads = (token: string) => payloadsByToken.get(token) ?? [];
  return Router()
    .get('/apns/3/device/:token', ({ params }, response) =>
      response.json(listPayloads(params.token)),
    )
    .post('/apns/3/device/:token', (request, response) => {
      const requestError = findRequestError(request);
      if (requestError) {
        return response.status(requestError.status).json({ reason: requestError.reason });
      }
      payloadsByToken.set(request.params.token, [
        ...listPayloads(request.params.token),
        request.body,
      ]);
      return response.end();
    });
}
