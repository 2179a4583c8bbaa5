import { launchApp } from './launchApp';
import { openTab } from './userActions';
import type { TestUser } from '../../../dev/fixtures/users';
import type { StackContext } from '../../support/stackContext';

/** Launches the app as `existingTrader`, or as a new trader, and opens the Profile tab. */
export async function openProfile(stack: StackContext, existingTrader?: TestUser) {
  const trader = existingTrader ?? (await stack.createTrader());
  const app = await launchApp({ signedInAs: trader });
  await openTab('Profile');
  return { app, trader };
}
