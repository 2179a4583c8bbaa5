import type { TestContext } from './testContext';
import type { TestUser } from '../../dev/fixtures/users';

/** Also backdates `user.claims`, because revocation times have a resolution of one second. */
export async function revokeTokens({ auth }: TestContext, user: TestUser): Promise<void> {
  user.claims.auth_time -= 1;
  await auth.revokeRefreshTokens(user.id);
}
