import { writeFile } from 'node:fs/promises';

import { CALLABLE_NAMES, MINUTE_MS } from '@phasecrest/domain';
import { toMerged } from 'es-toolkit';

import type { Supervisor } from './Supervisor';
import firebaseConfig from '../../firebase.dev.json';
import { DEV_PROJECT_ID, getFunctionsUrl, getServerUrl } from '../addresses';
import { requestJson } from '../requestJson';
import { waitUntil } from '../waitUntil';

const START_TIMEOUT_MS = 3 * MINUTE_MS;
/** The CLI resolves paths from its configuration file, so this copy is also in the repository root. */
const LAN_CONFIG_PATH = 'firebase.lan.json';
const FIRESTORE_TRIGGER_NAMES = ['updateLeaderboardEntries', 'executeOutboxCommand'];
/** The CLI's routine status lines, which would hide errors and the Auth emulator's links. */
const IGNORED_OUTPUT = [
  /Beginning execution of|Finished ".+" in|request verification passed/,
  /function (initialized|ignored because|temporarily disabled)|abling Cloud Functions triggers/,
  /Serving at port|Your requested "node" version|Emulator (UI|Hub)|reserved ports|Issues\? Report/,
  /[│┌├└]/,
];

async function writeLanConfig(): Promise<string> {
  const allInterfaces = { host: '0.0.0.0' };
  const emulators = { auth: allInterfaces, firestore: allInterfaces, functions: allInterfaces };
  await writeFile(LAN_CONFIG_PATH, JSON.stringify(toMerged(firebaseConfig, { emulators })));
  return LAN_CONFIG_PATH;
}

/** The CLI also starts when the bundle fails to load, so this calls a function and expects its refusal. */
async function areEmulatorsReady(): Promise<boolean> {
  try {
    await requestJson('GET', getServerUrl('auth'));
    const response = await fetch(`${getFunctionsUrl()}/${CALLABLE_NAMES[0]}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: null }),
    });
    return 'error' in ((await response.json()) as object);
  } catch {
    return false;
  }
}

/**
 * The emulator serves callables before it has registered the Firestore triggers, and
 * `runWithoutTriggers` disables only the registered ones.
 */
async function areTriggersRegistered(): Promise<boolean> {
  const { backends } = await requestJson<{
    backends: { functionTriggers: { name: string }[] }[];
  }>('GET', `${getServerUrl('functions')}/backends`);
  const triggers = backends.flatMap(({ functionTriggers }) => functionTriggers);
  return FIRESTORE_TRIGGER_NAMES.every((name) => triggers.some((trigger) => trigger.name === name));
}

export async function startEmulators(supervisor: Supervisor, isLan: boolean): Promise<void> {
  const configPath = isLan ? await writeLanConfig() : 'firebase.dev.json';
  supervisor.startService(
    'firebase',
    [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      `--config=${configPath}`,
    ],
    {
      ignoredOutput: IGNORED_OUTPUT,
      env: {
        // Each concurrent call starts a worker process.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // Keeps the CLI from asking the registry for the latest firebase-functions version.
        npm_config_offline: 'true',
      },
    },
  );
  await waitUntil('the emulators have loaded the functions', areEmulatorsReady, START_TIMEOUT_MS);
  await waitUntil(
    `${FIRESTORE_TRIGGER_NAMES.join(' and ')} are registered`,
    areTriggersRegistered,
    START_TIMEOUT_MS,
  );
}

/** Runs `writeData` while Firestore writes fire no function. */
export async function runWithoutTriggers<Result>(
  writeData: () => Promise<Result>,
): Promise<Result> {
  await requestJson('PUT', `${getServerUrl('hub')}/functions/disableBackgroundTriggers`);
  const result = await writeData();
  await requestJson('PUT', `${getServerUrl('hub')}/functions/enableBackgroundTriggers`);
  return result;
}
