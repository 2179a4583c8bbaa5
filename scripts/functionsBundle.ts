import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { pick } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';

import functionsPackage from '../functions/package.json';

/** Cloud Functions installs these. The bundle inlines the rest, including the domain workspace. */
const INSTALLED_DEPENDENCIES = pick(functionsPackage.dependencies, [
  '@parse/node-apn',
  'firebase-admin',
  'firebase-functions',
]);

export const EXTERNAL_PACKAGES = Object.keys(INSTALLED_DEPENDENCIES);

export function createBundleOptions(entryPoint: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: EXTERNAL_PACKAGES,
  };
}

export async function writeBundleManifest(outputDirectory: string): Promise<void> {
  const manifest = {
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: INSTALLED_DEPENDENCIES,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
