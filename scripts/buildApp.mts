import { spawnSync } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { assertBundleSize, assertProductionSources, MAX_HERMES_BUNDLE_MB } from './productionCheck';

const OUTPUT_DIRECTORY = 'dist/app';
const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

async function readOutputJson<Content>(path: string): Promise<Content> {
  return JSON.parse(await readFile(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

// The Hermes compiler has no binary for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

const { status } = spawnSync(
  'expo',
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
if (status !== 0) throw new Error(`expo export exited with status ${status}`);

const { fileMetadata } = await readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const { sources } = await readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  assertProductionSources(platform, sources);
  const { size } = await stat(join(OUTPUT_DIRECTORY, bundle));
  assertBundleSize(platform, size);
  console.log(
    `The ${platform} bundle has ${(size / 1e6).toFixed(2)} of at most ${MAX_HERMES_BUNDLE_MB} MB and no dev or test code.`,
  );
}
