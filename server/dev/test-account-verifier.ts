const TEST_ACCOUNT_TOKEN_PATTERN = /^test-account:.{1,200}$/;

/** Accepts `test-account:<id>`. The subject keeps the prefix, so it equals no Google subject. */
export async function verifyTestAccountToken(idToken: string): Promise<string | null> {
  return TEST_ACCOUNT_TOKEN_PATTERN.test(idToken) ? idToken : null;
}
