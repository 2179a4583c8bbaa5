import { parseArgs } from 'node:util';

import {
  grantOperatorRole,
  listOperatorEmails,
  revokeOperatorRole,
  type RoleServices,
} from './operatorRole';
import { getErrorMessage } from '../../src/errorMessage';
import { connectToProject } from '../connectToProject';

const USAGE = 'Usage: npm run operator -- (grant EMAIL | revoke EMAIL | list) --project PROJECT_ID';

/** Returns the text to print. */
async function executeSubcommand(
  services: RoleServices,
  [subcommand, email]: string[],
): Promise<string> {
  if (subcommand === 'list')
    return (await listOperatorEmails(services)).join('\n') || 'The project has no operator.';
  if (subcommand === 'grant' && email !== undefined) {
    const isGranted = await grantOperatorRole(services, email);
    return isGranted ? `${email} is now an operator.` : `${email} already is an operator.`;
  }
  if (subcommand === 'revoke' && email !== undefined) {
    const isRevoked = await revokeOperatorRole(services, email);
    return isRevoked ? `${email} is no longer an operator.` : `${email} was not an operator.`;
  }
  throw new Error(USAGE);
}

async function runOperatorCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  if (values.project === undefined || positionals.length > 2) throw new Error(USAGE);

  console.log(await executeSubcommand(connectToProject(values.project), positionals));
}

runOperatorCommand().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
