import { SYNC_BUCKET_COUNT } from '@phasecrest/domain';
import { z } from 'zod';

const CREDENTIAL_KEY_PATTERN = /^[1-9]\d*:[A-Za-z0-9+/]{43}=$/;

const textSchema = z.string('is not set').trim().min(1, 'is not set');

const httpsUrlSchema = textSchema.pipe(
  z.url({ protocol: /^https$/, error: 'must be an HTTPS URL' }),
);

function parseCredentialKey(entry: string): [version: number, key: Buffer] {
  const [version, key = ''] = entry.split(':');
  return [Number(version), Buffer.from(key, 'base64')];
}

const credentialKeysSchema = textSchema
  .transform((text) => text.split(',').map((entry) => entry.trim()))
  .refine(
    (entries) => entries.every((entry) => CREDENTIAL_KEY_PATTERN.test(entry)),
    'must be a comma-separated list of <version>:<32 bytes in base64>',
  )
  .transform((entries) => entries.map(parseCredentialKey))
  .refine((keys) => new Map(keys).size === keys.length, 'must not repeat a version')
  .transform((keys) => new Map(keys));

export const settingSchemas = {
  MT5_GATEWAY_URL: httpsUrlSchema,
  PAYMENT_GATEWAY_URL: httpsUrlSchema,
  SIGN_IN_PAGE_URL: httpsUrlSchema,
  MAIL_FROM: textSchema,
  APNS_KEY_ID: textSchema,
  APNS_TEAM_ID: textSchema,
  APNS_BUNDLE_ID: textSchema,
  APNS_ENVIRONMENT: textSchema
    .toLowerCase()
    .pipe(z.enum(['production', 'sandbox'], 'must be "production" or "sandbox"')),
};

export const secretSchemas = {
  CREDENTIAL_KEYS: credentialKeysSchema,
  MT5_GATEWAY_API_KEY: textSchema,
  PAYMENT_GATEWAY_API_KEY: textSchema,
  PAYMENT_WEBHOOK_SECRET: textSchema,
  SMTP_URL: textSchema.pipe(z.url({ protocol: /^smtps?$/, error: 'must be an SMTP URL' })),
  APNS_PRIVATE_KEY: textSchema,
};

const configSchema = z.object({ ...settingSchemas, ...secretSchemas });

/** Throws an error that names each missing or invalid variable. It holds no value, since some are secret. */
export function parseProductionConfig(
  variables: Record<string, string | undefined>,
): z.output<typeof configSchema> {
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

export function parseSyncShardCount(text = '1'): number {
  const shardCount = Number(text);
  if (Number.isInteger(shardCount) && shardCount >= 1 && shardCount <= SYNC_BUCKET_COUNT)
    return shardCount;
  throw new Error(
    `SYNC_SHARD_COUNT must be an integer from 1 to ${SYNC_BUCKET_COUNT}, not "${text}"`,
  );
}
