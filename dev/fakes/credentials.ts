export const FAKE_API_KEY = 'dev-api-key';
export const FAKE_WEBHOOK_SECRET = 'dev-webhook-secret';
