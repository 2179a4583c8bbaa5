import account from './locales/en/account.json';
import accountDetail from './locales/en/accountDetail.json';
import analysis from './locales/en/analysis.json';
import auth from './locales/en/auth.json';
import breach from './locales/en/breach.json';
import checkout from './locales/en/checkout.json';
import common from './locales/en/common.json';
import credentials from './locales/en/credentials.json';
import errors from './locales/en/errors.json';
import home from './locales/en/home.json';
import journey from './locales/en/journey.json';
import leaderboard from './locales/en/leaderboard.json';
import notifications from './locales/en/notifications.json';
import payout from './locales/en/payout.json';
import risk from './locales/en/risk.json';
import settings from './locales/en/settings.json';
import support from './locales/en/support.json';
import ui from './locales/en/ui.json';
import validation from './locales/en/validation.json';

export const englishResources = {
  account,
  accountDetail,
  analysis,
  auth,
  breach,
  checkout,
  common,
  credentials,
  errors,
  home,
  journey,
  leaderboard,
  notifications,
  payout,
  risk,
  settings,
  support,
  ui,
  validation,
};
