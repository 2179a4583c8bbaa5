import { parseArgs } from 'node:util';

import { describeSchemaError } from '@phasecrest/domain';
import { z } from 'zod';

import { connectToProject } from './connectToProject';
import { secretSchemas } from '../src/config/productionConfig';
import { reencryptCredentials } from '../src/credentials/reencryptCredentials';
import { getErrorMessage } from '../src/errorMessage';

const USAGE = 'Usage: CREDENTIAL_KEYS=... npm run rotate-credential-key -- --project PROJECT_ID';
const environmentSchema = z.object({ CREDENTIAL_KEYS: secretSchemas.CREDENTIAL_KEYS });

async function rotateCredentialKey(): Promise<void> {
  const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (project === undefined) throw new Error('--project is required');
  const environment = environmentSchema.safeParse(process.env);
  if (!environment.success) throw new Error(describeSchemaError(environment.error));

  const { firestore } = connectToProject(project);
  const report = await reencryptCredentials(firestore, environment.data.CREDENTIAL_KEYS);
  console.log(
    `Documents re-encrypted under key version ${report.keyVersion}: ${report.reencryptedCount}`,
  );
  for (const message of report.errorMessages) console.error(message);
  if (report.errorMessages.length > 0) process.exitCode = 1;
}

rotateCredentialKey().catch((error: unknown) => {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = 2;
});
