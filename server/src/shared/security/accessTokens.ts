import { MINUTE_MS } from '@kosmark/domain';
import { attempt } from 'es-toolkit';
import { createSigner, createVerifier } from 'fast-jwt';
import { z } from 'zod';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const claimsSchema = z.object({ sid: z.string(), exp: z.number() });

export interface AccessTokenClaims {
  sessionId: string;
  /** Milliseconds since the Unix epoch. */
  expiryTime: number;
}

export interface AccessTokens {
  signToken(sessionId: string): string;
  /** Returns null for a malformed, forged or expired token. */
  verifyToken(token: string): AccessTokenClaims | null;
}

export function createAccessTokens(secret: string, getTime: () => number): AccessTokens {
  const sign = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, against `getTime`.
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: true,
  });

  return {
    signToken: sessionId =>
      sign({ sid: sessionId, exp: Math.floor((getTime() + ACCESS_TOKEN_LIFETIME_MS) / 1000) }),
    verifyToken(token) {
      const [, claims] = attempt(() => claimsSchema.parse(verify(token)));
      if (!claims || claims.exp * 1000 <= getTime()) {
        return null;
      }
      return { sessionId: claims.sid, expiryTime: claims.exp * 1000 };
    },
  };
}
