import { parseArgs } from 'node:util';

import { bootstrapProject } from './bootstrapProject';
import { getErrorMessage } from '../../src/errorMessage';
import { connectToProject } from '../connectToProject';

async function runBootstrap(): Promise<void> {
  const { project: projectId } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (projectId === undefined) throw new Error('Usage: npm run bootstrap -- --project PROJECT_ID');

  const createdPaths = await bootstrapProject(connectToProject(projectId));
  for (const path of createdPaths) console.log(`Created ${path}`);
  console.log(`Project ${projectId} has every starting document.`);
}

runBootstrap().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
