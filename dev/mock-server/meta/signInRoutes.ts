/** Meta's sign-in dialogs and token exchanges. Each dialog grants a new account at once. */
import { randomUUID } from 'node:crypto';

import express, { Router } from 'express';
import type { Request, Response } from 'express';

import type { Platform } from '../../../src/core/api/generated';
import type { StackConfig } from '../../stack/config';
import {
  buildAccessToken,
  createAccountId,
  getTokenAccountId,
  INSTAGRAM_APP,
  META_APP,
} from './credentials';
import type { MetaSimulator } from './MetaSimulator';
import { GraphError } from './types';

const TOKEN_LIFETIME_SECONDS = 60 * 24 * 60 * 60;

export function createSignInRouter(meta: MetaSimulator, config: StackConfig): Router {
  const accountIdsByCode = new Map<string, string>();

  function issueCode(accountId: string): string {
    const code = randomUUID();
    accountIdsByCode.set(code, accountId);
    return code;
  }

  const redirectWithCode =
    (platform: Platform) =>
    ({ query }: Request, response: Response) => {
      const parameters = new URLSearchParams({
        state: String(query.state),
        code: issueCode(createAccountId(platform)),
      });
      response.redirect(`${query.redirect_uri}?${parameters}`);
    };

  function exchangeGrant(request: Request, response: Response): void {
    const grant: Record<string, string | undefined> = { ...request.query, ...request.body };
    const { code = '', grant_type: grantType, client_secret: secret } = grant;
    if (
      grantType !== 'ig_refresh_token' &&
      secret !== META_APP.SECRET &&
      secret !== INSTAGRAM_APP.SECRET
    ) {
      throw new GraphError(1, 'client_secret is invalid');
    }
    const token = grant.fb_exchange_token ?? grant.access_token ?? '';
    const accountId = accountIdsByCode.get(code) ?? getTokenAccountId(token);
    accountIdsByCode.delete(code);
    if (!accountId || meta.expiredTokens.has(token)) {
      throw new GraphError(190, 'The code or token is invalid');
    }
    response.json({
      access_token: `${buildAccessToken(accountId)}-${randomUUID()}`,
      expires_in: TOKEN_LIFETIME_SECONDS,
    });
  }

  return Router()
    .get('/meta/:version/dialog/oauth', redirectWithCode('messenger'))
    .get('/meta/oauth/authorize', redirectWithCode('instagram'))
    .get('/meta/sdk.js', (_request, response) => {
      const accountId = createAccountId('whatsapp');
      response.type('js').send(`
        window.FB = {
          init() {},
          login(callback) {
            const frame = Object.assign(document.createElement('iframe'), { hidden: true });
            frame.src = '${config.mockServerUrl}/meta/embedded-signup/${accountId}';
            document.body.append(frame);
            callback({ authResponse: { code: '${issueCode(accountId)}' } });
          },
        };
        fbAsyncInit();`);
    })
    .get('/meta/embedded-signup/:accountId', ({ params }, response) => {
      const event = {
        type: 'WA_EMBEDDED_SIGNUP',
        event: 'FINISH',
        data: { waba_id: params.accountId.replace(/\D/g, '') },
      };
      response.send(`<script>parent.postMessage('${JSON.stringify(event)}', '*')</script>`);
    })
    .post('/meta/oauth/access_token', express.urlencoded(), exchangeGrant)
    .get(
      ['/graph/:version/oauth/access_token', '/graph/access_token', '/graph/refresh_access_token'],
      exchangeGrant,
    );
}
