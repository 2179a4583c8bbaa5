import type { TestHelpers } from './testHelpers';
import { waitUntil } from '../../dev/waitUntil';

/** Waits for a magic link mail to `email` and returns the code of the latest one. */
export function waitForSignInCode({ inbox }: TestHelpers, email: string): Promise<string> {
  return waitUntil(`${email} has received a sign-in link`, async () => {
    const latestMail = (await inbox.listMails(email)).at(-1);
    return latestMail?.links[0]?.split('#code=')[1];
  });
}
