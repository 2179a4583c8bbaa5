import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openProfile } from './support/openProfile';
import { fillField, openTab, pressButton } from './support/userActions';
import { createStackContext } from '../support/stackContext';

const stack = createStackContext();

afterAll(() => stack.close());

test('Profile shows a saved alias', async () => {
  await openProfile(stack);
  await pressButton('Edit profile');

  await fillField(/alias/i, ' Night Owl ');
  await pressButton('Save changes');

  expect(await screen.findByText('Night Owl')).toBeOnTheScreen();
});

test.each([
  ['Show me on the leaderboard', { showOnLeaderboard: true }],
  ['Loss warnings', { mutedNotificationTypes: ['rule_warning'] }],
])('the switch "%s" is saved', async (name, expectedFields) => {
  const { trader } = await openProfile(stack);

  fireEvent.press(await screen.findByRole('switch', { name }));

  const profile = stack.firestore.doc(`users/${trader.id}`);
  await waitFor(async () => expect((await profile.get()).data()).toMatchObject(expectedFields));
});

test('a denied notification permission leads to the system settings', async () => {
  await openProfile(stack);

  await pressButton('Enable in system settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the order history lists a purchase', async () => {
  await openProfile(stack, (await stack.createAccount()).trader);

  await pressButton('Order history');

  expect(await screen.findByRole('button', { name: /2-step \$10,000/ })).toHaveTextContent(
    /Paid.*\$89\.00/,
  );
});

test('an opened document appears on a cold start in airplane mode', async () => {
  const { app } = await openProfile(stack);
  await pressButton('Trading rules');
  await screen.findByText('Daily loss limit');
  app.setAirplaneMode(true);
  await app.restart();

  await openTab('Profile');
  await pressButton('Trading rules');

  expect(await screen.findByText('Daily loss limit')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
});

test('offline, the FAQ says when it was last updated', async () => {
  const { app } = await openProfile(stack);
  await pressButton('Support');
  await screen.findByText('Is there a time limit?');

  app.setAirplaneMode(true);

  expect(await screen.findByText(/^Offline – last updated/)).toBeOnTheScreen();
});
