import { relative } from 'node:path';

import { build } from 'vite';

import { assertProductionSources } from './productionCheck';

const result = await build({ root: 'console', logLevel: 'warn' });
if (!('output' in result)) throw new Error('Vite returned no single build output');

const chunks = result.output.filter((file) => file.type === 'chunk');
const sourcePaths = chunks.flatMap(({ moduleIds }) => moduleIds.map((id) => relative('.', id)));
assertProductionSources('console', sourcePaths);

const byteCount = chunks.reduce((total, { code }) => total + Buffer.byteLength(code), 0);
console.log(`The console bundle has ${(byteCount / 1e6).toFixed(1)} MB and no dev or test code.`);
