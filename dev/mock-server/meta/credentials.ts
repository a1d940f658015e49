import { randomInt } from 'node:crypto';

import type { Platform } from '../../../src/core/api/generated';

export const META_APP = {
  ID: '100200300',
  SECRET: 'mock-app-secret',
  VERIFY_TOKEN: 'mock-verify-token',
} as const;

export const INSTAGRAM_APP = { ID: '100200400', SECRET: 'mock-instagram-secret' } as const;

const TOKEN_PATTERN = /^(IG)?mock-token-(\w+)/;

/** The mock has no table of accounts, so an account's id encodes its platform. */
const ID_PREFIXES: Record<Platform, string> = {
  whatsapp: '10900000',
  instagram: '17841400',
  messenger: '61550000',
};

export function createAccountId(
  platform: Platform,
  suffix = String(randomInt(10 ** 6, 10 ** 7)),
): string {
  return ID_PREFIXES[platform] + suffix;
}

export function getAccountPlatform(accountId: string): Platform {
  return (
    (['instagram', 'messenger'] as const).find(platform =>
      accountId.startsWith(ID_PREFIXES[platform]),
    ) ?? 'whatsapp'
  );
}

/** A token that controls the account `accountId`. Appending "-" and any text gives another one. */
export function buildAccessToken(accountId: string): string {
  return `${getAccountPlatform(accountId) === 'instagram' ? 'IG' : ''}mock-token-${accountId}`;
}

export function getTokenAccountId(token: string): string | undefined {
  return TOKEN_PATTERN.exec(token)?.[2];
}
