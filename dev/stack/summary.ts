import { getServerUrl } from '../addresses';
import type { FakeInbox } from '../fakes/inbox/FakeInbox';
import type { ProvisionedAccount } from '../fixtures/accounts';
import { TEST_CARDS } from '../testCards';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

const LABEL_WIDTH = 28;

function printSection(title: string, rows: [label: string, value: string][]): void {
  console.log(`\n${title}`);
  for (const [label, value] of rows) console.log(`  ${label.padEnd(LABEL_WIDTH)}${value}`);
}

export function printSummary(host: string | undefined, accounts: ProvisionedAccount[]): void {
  printSection('Phasecrest is ready. Ctrl-C stops it.', [
    ['App (Expo)', getServerUrl('expo', host)],
    ['Operator console', getServerUrl('console')],
    ['Sent mail', `${getServerUrl('inbox')}/mails`],
    ['Sent pushes', `${getServerUrl('inbox')}/pushes`],
  ]);
  printSection(
    `Test logins (password: ${TEST_PASSWORD})`,
    Object.values(TEST_LOGINS).map(({ email, description }) => [email, description]),
  );
  printSection('Test cards', [
    [TEST_CARDS.approved, 'Approved'],
    [TEST_CARDS.declined, 'Declined'],
  ]);
  printSection(
    'MT5 logins (play a feed: npm run feed -- <pass|daily-loss-breach|warning> <login>)',
    accounts.map(({ login, rules, phase, status }) => [login, `${rules.type} ${phase} ${status}`]),
  );
  console.log('\nVerification, password reset and sign-in links appear here.\n');
}

/** The Auth emulator prints its own verification and password reset links. */
export function printIncomingMessages(inbox: FakeInbox): void {
  inbox.on('mail', ({ to, subject, links }) =>
    console.log(`[mail] To ${to}: ${subject}`, ...links),
  );
  inbox.on('push', ({ title, body }) => console.log(`[push] ${title}: ${body}`));
}
