import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { MethodForm } from './MethodForm';
import {
  generateBase58Address,
  WALLET_DESTINATION,
} from '../../../../packages/domain/src/testing/destinationFixtures';
import { showToast } from '../../../stores/toastStore';
import { renderPayoutComponent } from '../testing/renderPayoutComponent';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('../../../hooks/useUserId', () => ({ useUserId: () => 'user-1' }));
jest.mock('../../../stores/toastStore', () => ({ showToast: jest.fn() }));

const METHOD = { ...WALLET_DESTINATION, id: 'user-1_0', userId: 'user-1', createdAt: 0 };

async function pasteIntoTronWallet(text: string) {
  jest.mocked(Clipboard.getStringAsync).mockResolvedValue(text);
  renderPayoutComponent(<MethodForm methods={[METHOD]} editedMethod={METHOD} />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Paste' })));
}

test('a pasted address of another network is reported before saving', async () => {
  await pasteIntoTronWallet(generateBase58Address(0x00));

  expect(await screen.findByText(/^This is a Bitcoin address/)).toBeOnTheScreen();
});

test('Paste says so if the clipboard is blank', async () => {
  await pasteIntoTronWallet(' ');

  expect(showToast).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringMatching(/^Nothing to paste/) }),
  );
  expect(screen.getByDisplayValue(METHOD.walletAddress)).toBeOnTheScreen();
});
