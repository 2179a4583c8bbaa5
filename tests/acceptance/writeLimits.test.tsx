import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openScreen } from './support/navigation';
import { openProfile } from './support/openProfile';
import { fillField, pressButton, pressControl } from './support/userActions';
import { savePayoutMethod as storePayoutMethod } from '../../dev/fixtures/payoutMethods';
import type { TestUser } from '../../dev/fixtures/users';
import { BANK_DESTINATION } from '../../packages/domain/src/testing/destinationFixtures';
import { markNotificationsRead } from '../../src/services/notifications/notifications';
import { deletePayoutMethod, savePayoutMethod } from '../../src/services/payouts/payoutMethods';
import { updateProfile } from '../../src/services/profile/updateProfile';
import { notifyUser } from '../support/pushFixtures';
import { createStackContext } from '../support/stackContext';
import { storeWriteCounter } from '../support/writeCounterFixtures';

const RATE_LIMIT_MESSAGE = /^Too many attempts/;

const stack = createStackContext();

afterAll(() => stack.close());

async function getProfile({ id }: TestUser) {
  return (await stack.firestore.doc(`users/${id}`).get()).data();
}

/** Copies one notification, so that the outbox gets one push command instead of `count`. */
async function storeUnreadNotifications(trader: TestUser, count: number) {
  const notifications = stack.firestore.collection('notifications');
  const original = await notifications.doc(await notifyUser(stack, trader)).get();
  const copyIds = Array.from({ length: count - 1 }, (_, index) => `${original.id}-${index}`);
  const batch = stack.firestore.batch();
  copyIds.forEach((id) => batch.set(notifications.doc(id), { ...original.data(), id }));
  await batch.commit();
  return [original.id, ...copyIds];
}

async function countUnreadNotifications({ id }: TestUser) {
  const { docs } = await stack.firestore
    .collection('notifications')
    .where('userId', '==', id)
    .get();
  return docs.filter((snapshot) => snapshot.get('readAt') === null).length;
}

describe('past the limit', () => {
  async function openProfileAtLimit() {
    const { trader } = await openProfile(stack);
    await storeWriteCounter(stack, trader.id, 'users', { commitCount: 60 });
  }

  test('a form gives the reason and keeps the typed text', async () => {
    await openProfileAtLimit();
    await pressButton('Edit profile');
    await fillField(/alias/i, 'Night Owl');

    await pressButton('Save changes');

    expect(await screen.findByText(RATE_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Night Owl')).toBeOnTheScreen();
  });

  test('a switch gives the reason and returns to the saved value', async () => {
    await openProfileAtLimit();

    await pressControl('switch', 'Loss warnings');

    expect(await screen.findByText(RATE_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Loss warnings' })).toBeChecked();
  });
});

describe('within the limit', () => {
  test('every switch pressed at once is saved while a new window starts', async () => {
    const { trader } = await openProfile(stack);
    await storeWriteCounter(stack, trader.id, 'users', { commitCount: 58, windowAgeMs: 61_000 });

    (await screen.findAllByRole('switch')).forEach((control) => fireEvent.press(control));

    await waitFor(async () =>
      expect(await getProfile(trader)).toMatchObject({
        showOnLeaderboard: true,
        mutedNotificationTypes: { length: 6 },
      }),
    );
  });

  test('20 notifications opened at once are all marked', async () => {
    const { app, trader } = await openProfile(stack);
    const ids = await storeUnreadNotifications(trader, 20);

    await Promise.all(
      ids.map((id) => markNotificationsRead(app.services.firestore, trader.id, [id])),
    );

    expect(await countUnreadNotifications(trader)).toBe(0);
  });

  test('"Mark all as read" marks 300 notifications', async () => {
    const trader = await stack.createTrader();
    await storeUnreadNotifications(trader, 300);
    await openProfile(stack, trader);
    openScreen('Notifications');

    await pressButton('Mark all as read');

    await waitFor(async () => expect(await countUnreadNotifications(trader)).toBe(0));
  });

  test('a write that another rule denies is not reported as rate limited', async () => {
    const { app, trader } = await openProfile(stack);
    const method = await storePayoutMethod(stack.services, trader.id, BANK_DESTINATION);

    const request = savePayoutMethod(app.services.firestore, { ...method, createdAt: 1 });

    await expect(request).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('the order of writes', () => {
  test('the later value is kept while a new window starts', async () => {
    const { app, trader } = await openProfile(stack);
    const { firestore } = app.services;
    const windowStart = updateProfile(firestore, trader.id, { country: 'KE' });
    const earlierWrite = updateProfile(firestore, trader.id, { showOnLeaderboard: true });
    await windowStart;

    await updateProfile(firestore, trader.id, { showOnLeaderboard: false });
    await earlierWrite;

    expect(await getProfile(trader)).toMatchObject({ showOnLeaderboard: false });
  });

  test('a repeated deletion does not remove a later method with the same id', async () => {
    const { app, trader } = await openProfile(stack);
    const { firestore } = app.services;
    const method = await storePayoutMethod(stack.services, trader.id, BANK_DESTINATION);
    await deletePayoutMethod(firestore, trader.id, method.id);

    await Promise.allSettled([
      deletePayoutMethod(firestore, trader.id, method.id),
      savePayoutMethod(firestore, method),
    ]);

    expect((await stack.firestore.doc(`payoutMethods/${method.id}`).get()).exists).toBe(true);
  });
});
