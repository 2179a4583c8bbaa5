import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from './support/launchApp';
import { renderedScreens } from './support/screenProfiler';
import { openTab } from './support/userActions';
import { createPayableAccount } from '../support/payoutFixtures';
import { createStackContext } from '../support/stackContext';

jest.mock('../../src/screens/HomeScreen', () =>
  jest.requireActual('./support/screenProfiler').addProfiler('HomeScreen'),
);
jest.mock('../../src/screens/LeaderboardScreen', () =>
  jest.requireActual('./support/screenProfiler').addProfiler('LeaderboardScreen'),
);
jest.mock('../../src/screens/PayoutsScreen', () =>
  jest.requireActual('./support/screenProfiler').addProfiler('PayoutsScreen'),
);
jest.mock('../../src/screens/ProfileScreen', () =>
  jest.requireActual('./support/screenProfiler').addProfiler('ProfileScreen'),
);

const stack = createStackContext();

afterAll(() => stack.close());

async function mountEveryTab() {
  for (const tab of ['Leaderboard', 'Payouts', 'Profile', 'Home'] as const) {
    await openTab(tab);
    await waitFor(() =>
      expect(screen.queryAllByRole('progressbar', { busy: true }).length).toBe(0),
    );
    expect(renderedScreens).toContain(`${tab}Screen`);
  }
}

test('an equity update on Home renders no other screen', async () => {
  // The Payouts tab also shows a funded account.
  const account = await createPayableAccount(stack);
  await launchApp({ signedInAs: account.trader });
  await mountEveryTab();
  renderedScreens.clear();

  await stack.mt5.setEquity(account.login, 1_112_345);
  await stack.runSync();
  await screen.findByText('$11,123.45');

  expect([...renderedScreens]).toEqual(['HomeScreen']);
});
