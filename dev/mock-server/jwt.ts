import { generateKeyPairSync, randomUUID, sign, verify } from 'node:crypto';

import type { Request } from 'express';

const encodePart = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** A key pair that lasts as long as the process, so that no private key is committed. */
export function createSigningKey(algorithm: 'RS256' | 'ES256') {
  const { privateKey, publicKey } =
    algorithm === 'RS256'
      ? generateKeyPairSync('rsa', { modulusLength: 2048 })
      : generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomUUID();
  const dsaEncoding = 'ieee-p1363';
  return {
    id,
    privatePem: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    publicJwk: { ...publicKey.export({ format: 'jwk' }), kid: id, alg: algorithm, use: 'sig' },
    signToken(claims: object): string {
      const message = `${encodePart({ alg: algorithm, kid: id })}.${encodePart(claims)}`;
      return `${message}.${sign('sha256', Buffer.from(message), { key: privateKey, dsaEncoding }).toString('base64url')}`;
    },
    /** Returns the claims, or null if this key did not sign `token`. */
    verifyToken(token: string): Record<string, unknown> | null {
      const [header, claims = '', signature = ''] = token.split('.');
      const isValid = verify(
        'sha256',
        Buffer.from(`${header}.${claims}`),
        { key: publicKey, dsaEncoding },
        Buffer.from(signature, 'base64url'),
      );
      return isValid ? JSON.parse(Buffer.from(claims, 'base64url').toString()) : null;
    },
  };
}

export function getBearerToken(request: Request): string {
  return request.headers.authorization?.replace(/^bearer /i, '') ?? '';
}
