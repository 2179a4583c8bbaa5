import { act, screen, waitFor } from '@testing-library/react-native';

import type { TestServices } from './support/createTestServices';
import { launchApp } from './support/launchApp';
import { getCurrentRoute, openScreen } from './support/navigation';
import { expectPushTokens, launchAppWithPush } from './support/push';
import { openTab, pressButton } from './support/userActions';
import { createPayableAccount, requestPayout } from '../support/payoutFixtures';
import { listPushTokens, notifyUser } from '../support/pushFixtures';
import { createStackContext } from '../support/stackContext';
import { storeTicket } from '../support/ticketFixtures';

const stack = createStackContext();

afterAll(() => stack.close());

function tapPush({ pushService }: TestServices, data: object) {
  act(() => pushService.openPush({ title: 'Title', body: 'Body', data }));
}

describe('tapping a push', () => {
  async function createPayoutPush() {
    const account = await createPayableAccount(stack);
    const data = { type: 'payout_status', targetId: await requestPayout(stack, account) };
    return { trader: account.trader, data };
  }

  test('check 11: a payout_status push opens the payout detail', async () => {
    const { trader, data } = await createPayoutPush();
    const app = await launchApp({ signedInAs: trader });
    await screen.findByRole('button', { name: 'Account details' });

    tapPush(app.services, data);

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'PayoutDetail',
        params: { payoutId: data.targetId },
      }),
    );
  });

  test('check 11: a payout_status push opens the payout detail on a cold start', async () => {
    const { trader, data } = await createPayoutPush();

    await launchApp({ signedInAs: trader, beforeRender: (services) => tapPush(services, data) });

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('PayoutDetail'));
    expect((await screen.findAllByText(/400\.00/))[0]).toBeOnTheScreen();
  });

  test.each([
    ['target', { type: 'payout_status', targetId: 'unknown' }],
    ['type', { type: 'promotion', targetId: 'summer' }],
  ])('check 11: a push with an unknown %s opens Home', async (_field, data) => {
    const app = await launchApp({ signedInAs: await stack.createTrader() });
    await openTab('Profile');
    await pressButton('Order history');
    await screen.findByText('No orders yet');

    tapPush(app.services, data);

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
  });

  test("another user's target opens Home, even for an operator", async () => {
    const targetId = await storeTicket(stack, (await stack.createTrader()).id, {
      status: 'closed',
    });
    const app = await launchApp({ signedInAs: await stack.createOperator() });
    await pressButton('Notifications');
    await screen.findByText('No notifications yet');

    tapPush(app.services, { type: 'ticket_reply', targetId });

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
  });

  test('a foreground push shows a toast that opens its target', async () => {
    const trader = await stack.createTrader();
    const data = { type: 'ticket_reply', targetId: await storeTicket(stack, trader.id) };
    const app = await launchApp({ signedInAs: trader });
    await screen.findByText('No accounts yet');

    act(() =>
      app.services.pushService.receivePush({ title: 'Support replied', body: 'Read it', data }),
    );
    await pressButton(/Support replied/);

    expect(await screen.findByText('Swap on gold')).toBeOnTheScreen();
  });
});

describe('the notification list, with the permission denied', () => {
  async function launchWithTwoUnread() {
    const trader = await stack.createTrader();
    await notifyUser(stack, trader);
    await notifyUser(stack, trader, { event: { type: 'payout_status', status: 'paid' } });
    const app = await launchApp({ signedInAs: trader });
    await screen.findByLabelText('Notifications, 2 unread');
    return app;
  }

  test('opening a notification lowers the badge', async () => {
    await launchWithTwoUnread();
    await pressButton('Notifications, 2 unread');

    await pressButton(/^Unread\. Payout paid/);

    expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('"Mark all as read" leaves nothing unread', async () => {
    await launchWithTwoUnread();
    openScreen('Notifications');

    await pressButton('Mark all as read');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  test('names the account that a notification is about', async () => {
    await launchApp({ signedInAs: (await stack.createAccount()).trader });
    await screen.findByRole('button', { name: 'Account details' });

    openScreen('Notifications');

    expect(await screen.findByRole('button', { name: /account is ready/ })).toHaveTextContent(
      /2-step \$10,000/,
    );
  });

  test('appears on a cold start in airplane mode', async () => {
    const app = await launchWithTwoUnread();
    app.setAirplaneMode(true);
    await app.restart();

    await pressButton('Notifications, 2 unread');

    expect(await screen.findByText('Payout paid')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
  });
});

describe("the device's push token", () => {
  test('is replaced when it rotates', async () => {
    const trader = await stack.createTrader();
    const { services } = await launchAppWithPush(stack, trader);

    services.pushService.rotateToken();

    await expectPushTokens(stack, trader, [services.pushService.token]);
  });

  test('is removed at sign-out', async () => {
    const trader = await stack.createTrader();
    await launchAppWithPush(stack, trader);

    await openTab('Profile');
    await pressButton('Sign out');

    await expectPushTokens(stack, trader, []);
  });

  test('is removed at the first connection after an offline sign-out', async () => {
    const trader = await stack.createTrader();
    const app = await launchAppWithPush(stack, trader);
    app.setAirplaneMode(true);
    await openTab('Profile');
    await pressButton('Sign out');
    await screen.findByLabelText('E-mail');
    await app.restart();
    expect(await listPushTokens(stack, trader)).toHaveLength(1);

    app.setAirplaneMode(false);

    await expectPushTokens(stack, trader, []);
  });
});
