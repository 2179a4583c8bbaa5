import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { MINUTE_MS } from '@phasecrest/domain';

import { startBackend, startScheduler } from './backend';
import { CONSOLE_SERVER_ARGUMENTS } from './consoleServer';
import { runWithoutTriggers } from './emulators';
import { printIncomingMessages, printSummary } from './summary';
import { Supervisor } from './Supervisor';
import { waitForServer } from './waitForServer';
import { getServerUrl, LOOPBACK_HOST, PORTS } from '../addresses';
import { createControlClients } from '../fakes/controlClients';
import type { FakeMt5Gateway } from '../fakes/mt5/FakeMt5Gateway';
import { loadFeed } from '../feeds/loadFeed';
import type { ProvisionedAccount } from '../fixtures/accounts';
import { createDevServices } from '../functions/createDevServices';
import { seedProject } from '../seed/seedProject';
import { SettableClock } from '../SettableClock';

const CLIENT_START_TIMEOUT_MS = 3 * MINUTE_MS;

function findLanHost(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (address === undefined)
    throw new Error('--lan needs a network interface with an IPv4 address');
  return address.address;
}

/** The seeded funded account stays idle, because a payout request needs it to have no open trade. */
function startAutoplay(gateway: FakeMt5Gateway, accounts: ProvisionedAccount[]): void {
  gateway.feedPlayer.autoplayFeed = loadFeed('trading');
  for (const { login, status, phase } of accounts) {
    if (status === 'active' && phase !== 'funded')
      gateway.feedPlayer.startAutoplay(gateway.getAccount(login));
  }
}

function startExpo(supervisor: Supervisor, lanHost: string | undefined): void {
  const hostFlag = lanHost === undefined ? '--localhost' : '--lan';
  supervisor.startService('expo', ['expo', 'start', hostFlag, '--port', String(PORTS.expo)], {
    cwd: 'dev',
    isInteractive: true,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The app finds the emulators at the host in Expo's manifest.
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost ?? LOOPBACK_HOST,
    },
  });
}

async function startDevStack(supervisor: Supervisor): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanHost = values.lan ? (process.env.DEV_LAN_HOST ?? findLanHost()) : undefined;
  const clock = new SettableClock();
  const fakes = await startBackend(supervisor, {
    clock,
    lanHost,
    clientServers: ['expo', 'console'],
  });

  console.log('Seeding the catalog, traders and trading history…');
  const services = createDevServices({ clock });
  const accounts = await runWithoutTriggers(() =>
    seedProject({ ...createControlClients(fakes.urls), services, clock, fakes }),
  );
  clock.restoreSystemTime();

  startAutoplay(fakes.mt5Gateway, accounts);
  startScheduler(supervisor);
  supervisor.startService('console', ['vite', ...CONSOLE_SERVER_ARGUMENTS]);
  printIncomingMessages(fakes.inbox);
  startExpo(supervisor, lanHost);
  await waitForServer(`${getServerUrl('expo')}/status`, CLIENT_START_TIMEOUT_MS);
  await waitForServer(getServerUrl('console'), CLIENT_START_TIMEOUT_MS);
  printSummary(lanHost, accounts);
}

const supervisor = new Supervisor();
startDevStack(supervisor).catch((error: unknown) => supervisor.reportFailure(error));
