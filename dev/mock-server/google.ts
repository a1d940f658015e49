import { Router } from 'express';

import type { StackConfig } from '../stack/config';
import { createSigningKey } from './jwt';

const CLIENT_ID = 'mock.apps.googleusercontent.com';
const TOKEN_LIFETIME_SECONDS = 3600;
const key = createSigningKey('RS256');

export function buildGoogleEnvironment(config: StackConfig): Record<string, string> {
  return { GOOGLE_CLIENT_IDS: CLIENT_ID, GOOGLE_KEYS_URL: `${config.mockServerUrl}/google/certs` };
}

export function createGoogleRouter(): Router {
  return Router()
    .get('/google/certs', (_request, response) =>
      response.set('Cache-Control', 'public, max-age=3600').json({ keys: [key.publicJwk] }),
    )
    .post('/google/id-token', ({ body: { name, email } }, response) =>
      response.json(
        key.signToken({
          iss: 'https://accounts.google.com',
          aud: CLIENT_ID,
          sub: `google-${email}`,
          exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
          name,
          email,
          email_verified: true,
        }),
      ),
    );
}
