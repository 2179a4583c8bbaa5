import { expect, test } from 'vitest';

import { parseProductionConfig, parseSyncShardCount } from './productionConfig';

const KEY = Buffer.alloc(32, 1);
const ENCODED_KEY = KEY.toString('base64');
const VARIABLES = {
  MT5_GATEWAY_URL: 'https://mt5.example.com',
  MT5_GATEWAY_API_KEY: 'mt5-key',
  PAYMENT_GATEWAY_URL: 'https://payments.example.com',
  PAYMENT_GATEWAY_API_KEY: 'payment-key',
  PAYMENT_WEBHOOK_SECRET: 'webhook-secret',
  SIGN_IN_PAGE_URL: 'https://example.com/signInPage',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'no-reply@example.com',
  APNS_KEY_ID: 'key-id',
  APNS_TEAM_ID: 'team-id',
  APNS_BUNDLE_ID: 'com.example.app',
  APNS_ENVIRONMENT: 'production',
  APNS_PRIVATE_KEY: 'private-key',
  CREDENTIAL_KEYS: `1:${ENCODED_KEY}, 2:${ENCODED_KEY}\n`,
};

test('reads each credential key under its version', () => {
  expect(Object.fromEntries(parseProductionConfig(VARIABLES).CREDENTIAL_KEYS)).toEqual({
    1: KEY,
    2: KEY,
  });
});

test('names every missing variable', () => {
  expect(() =>
    parseProductionConfig({ ...VARIABLES, MAIL_FROM: undefined, PAYMENT_WEBHOOK_SECRET: '' }),
  ).toThrow('MAIL_FROM is not set; PAYMENT_WEBHOOK_SECRET is not set');
});

test('refuses a gateway URL without TLS', () => {
  expect(() =>
    parseProductionConfig({ ...VARIABLES, MT5_GATEWAY_URL: 'http://mt5.example.com' }),
  ).toThrow('MT5_GATEWAY_URL must be an HTTPS URL');
});

test.each([
  ['a short key', '1:c2hvcnQ='],
  ['a key without a version', ENCODED_KEY],
  ['a repeated version', `1:${ENCODED_KEY},1:${ENCODED_KEY}`],
])('refuses CREDENTIAL_KEYS with %s', (_description, value) => {
  expect(() => parseProductionConfig({ ...VARIABLES, CREDENTIAL_KEYS: value })).toThrow(
    'CREDENTIAL_KEYS must',
  );
});

test('the shard count defaults to 1', () => {
  expect(parseSyncShardCount(undefined)).toBe(1);
});

test.each(['0', '1.5', 'two', '1025'])('refuses the shard count %s', (text) => {
  expect(() => parseSyncShardCount(text)).toThrow('SYNC_SHARD_COUNT');
});
