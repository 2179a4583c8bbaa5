import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { copyFile, cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

import { build } from 'esbuild';

import { createBundleOptions, EXTERNAL_PACKAGES, writeBundleManifest } from './functionsBundle';
import { assertProductionSources } from './productionCheck';
import firebaseConfig from '../firebase.json';

const OUTPUT_DIRECTORY = firebaseConfig.functions.source;
const SETTINGS_PATH = 'functions/.env';

/** Loads a copy that can resolve only the packages in its manifest, and returns its function count. */
async function loadOutsideRepository(): Promise<number> {
  const directory = await mkdtemp(join(tmpdir(), 'phasecrest-functions-'));
  try {
    await cp(OUTPUT_DIRECTORY, directory, { recursive: true });
    for (const packageName of EXTERNAL_PACKAGES) {
      const linkPath = join(directory, 'node_modules', packageName);
      await mkdir(dirname(linkPath), { recursive: true });
      await symlink(resolve('node_modules', packageName), linkPath);
    }
    const script = 'String(Object.keys(require("./")).length)';
    return Number(execFileSync(process.execPath, ['--print', script], { cwd: directory }));
  } finally {
    await rm(directory, { recursive: true });
  }
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await writeBundleManifest(OUTPUT_DIRECTORY);
if (existsSync(SETTINGS_PATH)) {
  process.loadEnvFile(SETTINGS_PATH);
  await copyFile(SETTINGS_PATH, join(OUTPUT_DIRECTORY, '.env'));
}

const { metafile } = await build({
  ...createBundleOptions('functions/src/index.ts', OUTPUT_DIRECTORY),
  define: { 'process.env.SYNC_SHARD_COUNT': JSON.stringify(process.env.SYNC_SHARD_COUNT || '1') },
  metafile: true,
});
assertProductionSources('functions', Object.keys(metafile.inputs));
const functionCount = await loadOutsideRepository();
console.log(`The functions bundle loads ${functionCount} functions and has no dev or test code.`);
