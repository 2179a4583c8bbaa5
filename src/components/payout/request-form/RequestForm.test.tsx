import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { RequestForm } from './RequestForm';
import {
  BANK_DESTINATION,
  WALLET_DESTINATION,
} from '../../../../packages/domain/src/testing/destinationFixtures';
import { callFunction } from '../../../services/firebase/callFunction';
import { RequestError } from '../../../services/requests/RequestError';
import { renderPayoutComponent, storeFundedAccount } from '../testing/renderPayoutComponent';

jest.mock('../../../hooks/useAccounts', () => ({ useAccounts: () => ({ data: [] }) }));
jest.mock('../../../hooks/useProfile', () => ({ useProfile: () => ({ data: { country: 'DE' } }) }));
jest.mock('../../../services/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('../../../services/payouts/payouts', () => ({
  findExchangeRate: async (_firestore, currency) => ({
    currency,
    unitsPerUsd: 0.92,
    updatedAt: Date.now(),
  }),
}));

const METHOD = { ...BANK_DESTINATION, id: 'user-1_0', userId: 'user-1', createdAt: 0 };

// By default the rate query notifies from a timer, which fires outside `act`.
notifyManager.setScheduler(queueMicrotask);

beforeEach(() => jest.mocked(callFunction).mockReset());

async function renderForm(amount: string) {
  const props = {
    account: storeFundedAccount(),
    methods: [METHOD],
    onSelectAccount: jest.fn(),
    onRequested: jest.fn(),
  };
  renderPayoutComponent(<RequestForm {...props} />);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Amount'), amount));
  return props;
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const listRequests = () => jest.mocked(callFunction).mock.calls.map(([, , request]) => request);

test('previews the split and the new balance', async () => {
  await renderForm('400');

  expect(await screen.findByText('$100.00')).toBeOnTheScreen();
  expect(screen.getByText('$10,500.00')).toBeOnTheScreen();
});

test('estimates the amount in the trader’s currency', async () => {
  await renderForm('400');

  expect(await screen.findByText(/^About €368\.00/)).toBeOnTheScreen();
});

test('Max enters the eligible amount', async () => {
  await renderForm('');

  await pressButton('Max');

  expect(await screen.findByDisplayValue('800.00')).toBeOnTheScreen();
});

test('an ambiguous amount gets a message and no confirmation', async () => {
  await renderForm('1.000');

  await pressButton('Review request');

  expect(await screen.findByText(/could mean thousands or decimals/)).toBeOnTheScreen();
  expect(screen.queryByText('Confirm payout')).toBeNull();
});

test('a falling balance invalidates the typed amount', async () => {
  const props = await renderForm('800');
  await screen.findByText(/^About/);

  screen.rerender(
    <RequestForm {...props} account={{ ...props.account, balanceCents: 1_050_000 }} />,
  );

  expect(await screen.findByText('Exceeds eligible amount')).toBeOnTheScreen();
});

test('a retry after a timeout repeats the same request', async () => {
  jest.mocked(callFunction).mockRejectedValueOnce(new RequestError('timeout', 'No response'));
  const { onRequested } = await renderForm('400');
  await pressButton('Review request');
  await pressButton('Confirm');
  await screen.findByText(/taking too long/);

  await pressButton('Confirm');

  expect(onRequested).toHaveBeenCalledTimes(1);
  const [firstRequest, retriedRequest] = listRequests();
  expect(retriedRequest).toEqual(firstRequest);
});

test('sends the reviewed destination even if the method changes meanwhile', async () => {
  const props = await renderForm('400');
  await pressButton('Review request');
  await screen.findByText(/9999 9999 0012 3448 21$/);
  screen.rerender(<RequestForm {...props} methods={[{ ...METHOD, ...WALLET_DESTINATION }]} />);

  await pressButton('Confirm');

  expect(listRequests()).toMatchObject([{ amountCents: 40_000, destination: BANK_DESTINATION }]);
});

test('a method beyond the first three can be selected after Show all', async () => {
  const props = await renderForm('400');
  const olderMethods = [1, 2, 3].map((index) => ({
    ...METHOD,
    id: `user-1_${index}`,
    label: `Bank ${index}`,
  }));
  screen.rerender(<RequestForm {...props} methods={[METHOD, ...olderMethods]} />);

  await pressButton('Show all 4 methods');
  fireEvent.press(screen.getByRole('radio', { name: /Bank 3/ }));
  await pressButton('Review request');
  await pressButton('Confirm');

  expect(listRequests()).toMatchObject([{ methodId: 'user-1_3' }]);
});
