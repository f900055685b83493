import type { GoogleSignIn, GoogleSignInResult } from '../../src/lib/dependencies';

export const DEFAULT_ACCOUNT_ID = 'first';

export interface FakeGoogleSignIn {
  googleSignIn: GoogleSignIn;
  controls: {
    setAccountId(accountId: string): void;
    setOutcome(outcome: GoogleSignInResult['status']): void;
  };
}

/** Issues the ID token `test-account:<accountId>`, which only the development server accepts. */
export function createFakeGoogleSignIn(): FakeGoogleSignIn {
  let accountId = DEFAULT_ACCOUNT_ID;
  let status: GoogleSignInResult['status'] = 'signedIn';

  return {
    googleSignIn: {
      requestIdToken: async () =>
        status === 'signedIn' ? { status, idToken: `test-account:${accountId}` } : { status },
    },
    controls: {
      setAccountId(id) {
        accountId = id;
      },
      setOutcome(outcome) {
        status = outcome;
      },
    },
  };
}
