import {
  countrySpecs,
  extractBIC,
  friendlyFormatIBAN,
  isSEPACountry,
  isValidBIC,
  isValidIBAN,
} from 'ibantools';

import { hasValidNationalChecksum } from './nationalChecksum';
import { removeWhitespace } from './pastedText';

/** Returns the stored form of an IBAN, an account number or a SWIFT code. */
export function normalizeBankIdentifier(text: string): string {
  return removeWhitespace(text).replace(/[-.]/g, '').toUpperCase();
}

/** Also removes the "IBAN" label that statements and banking apps print before the number. */
export function normalizeIban(text: string): string {
  return normalizeBankIdentifier(text).replace(/^IBAN:?/, '');
}

/** Checks the country's length and format, and the international and national check digits. */
export function isValidIban(iban: string): boolean {
  const normalizedIban = normalizeIban(iban);
  return isValidIBAN(normalizedIban) && hasValidNationalChecksum(normalizedIban);
}

/** Checks only the country code and the length, so it is also true for a mistyped IBAN. */
export function hasIbanFormat(text: string): boolean {
  const iban = normalizeIban(text);
  return countrySpecs[iban.slice(0, 2)]?.chars === iban.length;
}

/** Groups the characters in fours, as on a bank card or statement. */
export function formatIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}

export function isValidAccountNumber(accountNumber: string): boolean {
  return /^[A-Z0-9]{4,34}$/.test(normalizeBankIdentifier(accountNumber));
}

export function isValidSwift(swift: string): boolean {
  return isValidBIC(normalizeBankIdentifier(swift));
}

/** SEPA banks accept only IBANs. Several other countries issue them but also accept account numbers. */
export function isIbanRequired(swift: string): boolean {
  return isSEPACountry(extractBIC(normalizeBankIdentifier(swift)).countryCode ?? '');
}
