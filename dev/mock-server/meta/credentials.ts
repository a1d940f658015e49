export const META_APP = {
  ID: '100200300',
  SECRET: 'mock-app-secret',
  VERIFY_TOKEN: 'mock-verify-token',
} as const;

export const ACCESS_TOKEN_PREFIX = 'mock-token-';

/** The only token that controls the account `accountId`. */
export function buildAccessToken(accountId: string): string {
  return ACCESS_TOKEN_PREFIX + accountId;
}
