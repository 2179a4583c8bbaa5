import { fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the control is on the screen and enabled, then presses it. */
export async function pressControl(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Finds the tab by its label, because its role differs between iOS and Android. */
export async function openTab(name: 'Home' | 'Leaderboard' | 'Payouts' | 'Profile') {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignInForm({ email, password }: { email: string; password: string }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
