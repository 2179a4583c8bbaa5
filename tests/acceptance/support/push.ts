import { waitFor } from '@testing-library/react-native';

import { launchApp } from './launchApp';
import type { TestUser } from '../../../dev/fixtures/users';
import { listPushTokens } from '../../support/pushFixtures';
import type { StackContext } from '../../support/stackContext';

export function expectPushTokens(stack: StackContext, user: TestUser, expectedTokens: string[]) {
  return waitFor(async () => expect(await listPushTokens(stack, user)).toEqual(expectedTokens));
}

/** Launches the app with notifications allowed, and waits until the server has its token. */
export async function launchAppWithPush(stack: StackContext, user: TestUser) {
  const app = await launchApp({
    signedInAs: user,
    beforeRender({ pushService }) {
      pushService.isPermissionGranted = true;
    },
  });
  await expectPushTokens(stack, user, [app.services.pushService.token]);
  return app;
}
