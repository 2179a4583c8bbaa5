import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@phasecrest/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { applyActionCode, confirmPasswordReset } from 'firebase/auth';

import { launchApp } from './support/launchApp';
import { fillField, pressButton, pressControl, submitSignInForm } from './support/userActions';
import { sendSignInLink } from '../../functions/src/auth/sendSignInLink';
import { useClockStore } from '../../src/stores/clockStore';
import { waitForSignInCode } from '../support/signInCodes';
import { createStackContext } from '../support/stackContext';

const EMPTY_HOME_TITLE = 'No accounts yet';
const UNVERIFIED_TITLE = "Your e-mail isn't verified yet";

const stack = createStackContext();
afterAll(() => stack.close());

function createCredentials() {
  return { email: `${randomUUID()}@phasecrest.test`, password: 'a long password' };
}

async function fillProfileFields() {
  await fillField('Alias', ' Night Owl ');
  await pressButton('Country');
  await fillField('Search countries', 'portu');
  await pressControl('radio', 'Portugal');
}

async function submitSignUpForm(
  { email, password }: ReturnType<typeof createCredentials>,
  { isAdult = true } = {},
) {
  await pressButton('Create account');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await fillProfileFields();
  if (isAdult) await pressControl('checkbox', 'I am 18 or older');
  await pressButton('Sign up');
}

async function getLatestActionCode(email: string) {
  return (await stack.listAuthLinks(email)).at(-1)?.oobCode ?? '';
}

async function getProfile(email: string) {
  const { uid } = await stack.auth.getUserByEmail(email);
  return (await stack.firestore.doc(`users/${uid}`).get()).data();
}

async function waitForAppLink(email: string) {
  return `phasecrest://sign-in?code=${await waitForSignInCode(stack, email)}`;
}

async function createTraderLink() {
  const { email } = await stack.createTrader();
  await sendSignInLink(stack.services, email);
  return waitForAppLink(email);
}

describe('sign-up', () => {
  test('stores the profile and reaches Home after the verification', async () => {
    const credentials = createCredentials();
    const app = await launchApp();

    await submitSignUpForm(credentials);
    await screen.findByText(UNVERIFIED_TITLE);
    app.setAppState('background');
    await applyActionCode(app.services.auth, await getLatestActionCode(credentials.email));
    app.setAppState('active');

    expect(await screen.findByText(EMPTY_HOME_TITLE)).toBeOnTheScreen();
    expect(await getProfile(credentials.email)).toMatchObject({
      alias: 'Night Owl',
      country: 'PT',
      isAdultConfirmed: true,
    });
    expect((await app.services.auth.currentUser?.getIdTokenResult())?.claims.email_verified).toBe(
      true,
    );
  });

  test('requires the age confirmation', async () => {
    const app = await launchApp();

    await submitSignUpForm(createCredentials(), { isAdult: false });

    expect(await screen.findByText('You must be 18 or older to use Phasecrest')).toBeOnTheScreen();
    expect(app.services.auth.currentUser).toBeNull();
  });

  test('resumes when it was interrupted before the profile was written', async () => {
    const credentials = createCredentials();
    await stack.auth.createUser(credentials);
    await launchApp({ signedInAs: credentials });

    await fillProfileFields();
    await pressControl('checkbox', 'I am 18 or older');
    await pressButton('Continue');

    await screen.findByText(UNVERIFIED_TITLE);
    expect(await getProfile(credentials.email)).toMatchObject({ alias: 'Night Owl' });
    expect(await stack.listAuthLinks(credentials.email)).toHaveLength(1);
  });
});

describe('sign-up on a phone with a wrong clock', () => {
  afterEach(() => {
    jest.mocked(Date.now).mockRestore();
    useClockStore.setState(useClockStore.getInitialState());
  });

  test.each([3, -3])('reaches the verification with an error of %i days', async (dayCount) => {
    const getSystemTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getSystemTime() + dayCount * DAY_MS);
    await launchApp();

    await submitSignUpForm(createCredentials());

    expect(await screen.findByText(UNVERIFIED_TITLE)).toBeOnTheScreen();
  });
});

describe('password sign-in', () => {
  test('reports a wrong password', async () => {
    const { email } = await stack.createTrader();
    await launchApp();

    await submitSignInForm({ email, password: 'wrong password' });

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  });

  test('reports an unverified address and resends the link', async () => {
    const trader = await stack.createTrader({ isEmailVerified: false });
    await launchApp();

    await submitSignInForm(trader);
    await pressButton('Resend e-mail');

    expect(screen.getByText(UNVERIFIED_TITLE)).toBeOnTheScreen();
    await waitFor(async () => expect(await stack.listAuthLinks(trader.email)).toHaveLength(1));
  });

  test('reports "No connection" in airplane mode', async () => {
    const app = await launchApp();
    app.setAirplaneMode(true);

    await submitSignInForm(createCredentials());

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  test('accepts the new password after a reset', async () => {
    const { email } = await stack.createTrader();
    const app = await launchApp();

    await fillField('E-mail', email);
    await pressButton('Forgot password?');
    await pressButton('Send reset link');
    await screen.findByText('Check your inbox');
    await confirmPasswordReset(app.services.auth, await getLatestActionCode(email), 'new password');
    await app.restart();
    await submitSignInForm({ email, password: 'new password' });

    expect(await screen.findByText(EMPTY_HOME_TITLE)).toBeOnTheScreen();
  });
});

describe('magic link', () => {
  test('signs in while the app is open', async () => {
    const { email } = await stack.createTrader();
    const app = await launchApp();

    await pressButton('E-mail me a sign-in link');
    await fillField('E-mail', email);
    await pressButton('Send link');
    await screen.findByText('Check your inbox');
    app.openLink(await waitForAppLink(email));

    expect(await screen.findByText(EMPTY_HOME_TITLE)).toBeOnTheScreen();
  });

  test('signs in on a cold start', async () => {
    const link = await createTraderLink();

    await launchApp({ beforeRender: ({ deepLinkService }) => deepLinkService.openLink(link) });

    expect(await screen.findByText(EMPTY_HOME_TITLE)).toBeOnTheScreen();
  });

  test('signs in on reconnection if it was opened offline', async () => {
    const link = await createTraderLink();
    const app = await launchApp();
    app.setAirplaneMode(true);
    app.openLink(link);
    await screen.findByText(/^No connection/);

    app.setAirplaneMode(false);

    expect(await screen.findByText(EMPTY_HOME_TITLE)).toBeOnTheScreen();
  });

  test('continues an interrupted sign-up', async () => {
    const credentials = createCredentials();
    await stack.auth.createUser(credentials);
    await sendSignInLink(stack.services, credentials.email);
    const app = await launchApp();

    app.openLink(await waitForAppLink(credentials.email));

    expect(await screen.findByText(/was interrupted/)).toBeOnTheScreen();
  });

  test('explains an invalid link and returns to Sign-in', async () => {
    const app = await launchApp();

    app.openLink(`phasecrest://sign-in?code=${'a'.repeat(43)}`);
    await screen.findByText(/expired or was already used/);
    await pressButton('Back to sign-in');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test("does not move a signed-in trader into someone else's account", async () => {
    const trader = await stack.createTrader();
    const app = await launchApp({ signedInAs: trader });

    app.openLink(await createTraderLink());

    expect(await screen.findByText(/already signed in/)).toBeOnTheScreen();
    expect(app.services.auth.currentUser?.uid).toBe(trader.id);
  });
});
