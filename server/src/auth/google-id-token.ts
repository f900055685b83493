import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { ApiError } from '../contract/errors.js';

export const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 30;

/** These mean that the token is at fault. Any other error is a failure to load the keys. */
const TOKEN_ERROR_CLASSES = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

/** Resolves to the token's `sub` claim, or to null if the token is invalid. */
export type VerifyGoogleIdToken = (idToken: string) => Promise<string | null>;

export function createGoogleIdTokenVerifier(
  keySet: JWTVerifyGetKey,
  clientIds: string[],
): VerifyGoogleIdToken {
  return async (idToken) => {
    try {
      const { payload } = await jwtVerify(idToken, keySet, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload.sub ?? null;
    } catch (error) {
      if (TOKEN_ERROR_CLASSES.some((errorClass) => error instanceof errorClass)) {
        return null;
      }
      throw new ApiError('service_unavailable', "Cannot load Google's signing keys", {
        cause: error,
      });
    }
  };
}
