import type { TokenStore } from '@/lib/device/tokenStore';

const DAY_SECONDS = 24 * 60 * 60;

let tokenCount = 0;

/** An unsigned JWT with the server's 30-day lifetime. The app reads claims and verifies nothing. */
export function createToken(userId: string, { ageDays = 0 } = {}): string {
  tokenCount += 1;
  const exp = Math.floor(Date.now() / 1000) + (30 - ageDays) * DAY_SECONDS;
  const claims = JSON.stringify({ sub: userId, exp, jti: tokenCount });
  return `header.${Buffer.from(claims).toString('base64url')}.signature`;
}

export function createMemoryTokenStore(initialToken: string | null = null): TokenStore {
  let token = initialToken;
  return {
    getToken: async () => token,
    setToken: async (value) => {
      token = value;
    },
    deleteToken: async () => {
      token = null;
    },
  };
}
