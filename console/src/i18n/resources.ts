import accounts from './locales/en/accounts.json';
import audit from './locales/en/audit.json';
import breach from './locales/en/breach.json';
import common from './locales/en/common.json';
import documents from './locales/en/documents.json';
import errors from './locales/en/errors.json';
import overview from './locales/en/overview.json';
import payouts from './locales/en/payouts.json';
import products from './locales/en/products.json';
import rates from './locales/en/rates.json';
import tickets from './locales/en/tickets.json';
import validation from './locales/en/validation.json';

export const englishResources = {
  accounts,
  audit,
  breach,
  common,
  documents,
  errors,
  overview,
  payouts,
  products,
  rates,
  tickets,
  validation,
};
