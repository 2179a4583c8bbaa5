import { pick } from 'es-toolkit';
import { context } from 'esbuild';

import { startEmulators } from './emulators';
import { findMissingPrograms, findOccupiedPorts } from './prerequisites';
import type { Supervisor } from './Supervisor';
import firebaseConfig from '../../firebase.dev.json';
import type { Clock } from '../../functions/src/services';
import { createBundleOptions, writeBundleManifest } from '../../scripts/functionsBundle';
import { getFunctionsUrl, PORTS, type ServerName } from '../addresses';
import { applyEmulatorEnvironment } from '../emulatorEnvironment';
import { startFakes, type RunningFakes } from '../fakes/startFakes';

const BACKEND_SERVERS: ServerName[] = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'mt5',
  'payments',
  'inbox',
  'smtp',
];

interface BackendOptions {
  clock: Clock;
  lanHost?: string;
  /** Servers that the caller starts later. Their ports are checked with the backend's. */
  clientServers?: ServerName[];
}

/** The Functions emulator reloads whenever esbuild rewrites the bundle. */
async function watchFunctionsBundle(): Promise<void> {
  const outputDirectory = firebaseConfig.functions.source;
  await writeBundleManifest(outputDirectory);
  const bundler = await context(createBundleOptions('dev/functions/index.ts', outputDirectory));
  await bundler.rebuild();
  await bundler.watch();
}

/** Starts the fakes and the Firebase emulators, and returns once a function answers. */
export async function startBackend(
  supervisor: Supervisor,
  { clock, lanHost, clientServers = [] }: BackendOptions,
): Promise<RunningFakes> {
  applyEmulatorEnvironment();
  if (lanHost !== undefined) process.env.DEV_LAN_HOST = lanHost;

  console.log('Checking prerequisites and ports…');
  const problems = [
    ...(await findMissingPrograms()),
    ...(await findOccupiedPorts(pick(PORTS, [...BACKEND_SERVERS, ...clientServers]))),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));

  console.log('Starting the fake MT5, payment and mail servers…');
  const fakes = await startFakes({ clock, lanHost, ports: PORTS, functionsUrl: getFunctionsUrl() });

  console.log('Starting the Firebase emulators…');
  await watchFunctionsBundle();
  await startEmulators(supervisor, lanHost !== undefined);
  return fakes;
}

/** Starts the 10 s sync and the scheduled jobs. They restart when their source changes. */
export function startScheduler(supervisor: Supervisor): void {
  supervisor.startService('scheduler', [
    'tsx',
    'watch',
    '--clear-screen=false',
    'dev/functions/scheduler.ts',
  ]);
}
