import { Provider } from '@parse/node-apn';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';

import { readParameterValues } from './parameters';
import { parseProductionConfig } from './productionConfig';
import { createApnsPushSender } from '../adapters/apnsPushSender';
import { createFcmPushSender } from '../adapters/fcmPushSender';
import { createHttpMt5Gateway } from '../adapters/httpMt5Gateway';
import { createHttpPaymentGateway } from '../adapters/httpPaymentGateway';
import { createSmtpMailSender } from '../adapters/smtpMailSender';
import type { Services } from '../services';
import { systemClock } from '../systemClock';

export function createProductionServices(): Services {
  const config = parseProductionConfig(readParameterValues());
  const app = initializeApp();
  const apnsProvider = new Provider({
    token: { key: config.APNS_PRIVATE_KEY, keyId: config.APNS_KEY_ID, teamId: config.APNS_TEAM_ID },
    production: config.APNS_ENVIRONMENT === 'production',
  });
  const pushSenders = {
    ios: createApnsPushSender(apnsProvider, config.APNS_BUNDLE_ID),
    android: createFcmPushSender(getMessaging(app)),
  };
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    mt5Gateway: createHttpMt5Gateway({
      baseUrl: config.MT5_GATEWAY_URL,
      apiKey: config.MT5_GATEWAY_API_KEY,
    }),
    paymentGateway: createHttpPaymentGateway(
      { baseUrl: config.PAYMENT_GATEWAY_URL, apiKey: config.PAYMENT_GATEWAY_API_KEY },
      config.PAYMENT_WEBHOOK_SECRET,
      systemClock,
    ),
    pushSender: {
      sendPush: (target, message) => pushSenders[target.platform].sendPush(target, message),
    },
    mailSender: createSmtpMailSender(config.SMTP_URL, config.MAIL_FROM),
    config: { credentialKeys: config.CREDENTIAL_KEYS, signInPageUrl: config.SIGN_IN_PAGE_URL },
  };
}
