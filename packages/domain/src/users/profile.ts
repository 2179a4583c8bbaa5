import { countries } from 'countries-list';
import { z } from 'zod';

import type { NotificationType } from '../notifications/notification';
import type { EpochMs } from '../time/durations';

const ALIAS_MIN_LENGTH = 3;
const ALIAS_MAX_LENGTH = 20;

/** `users/{id}`, where `id` is the Firebase Auth uid. */
export interface UserProfile {
  id: string;
  email: string;
  alias: string;
  /** `alias` in lowercase, for the console's search. */
  aliasSearchKey: string;
  /** ISO 3166-1 alpha-2 */
  country: string;
  isAdultConfirmed: true;
  showOnLeaderboard: boolean;
  /** The types that send no push. They still appear in the notification list. */
  mutedNotificationTypes: NotificationType[];
  createdAt: EpochMs;
  deletionRequestedAt: EpochMs | null;
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('email_invalid').max(254, 'email_invalid'));

export const aliasSchema = z
  .string()
  .trim()
  .refine((alias) => !alias.includes('@'), 'alias_is_email')
  .refine((alias) => !/\p{Cc}/u.test(alias), 'alias_has_control_character')
  .min(ALIAS_MIN_LENGTH, 'alias_too_short')
  .max(ALIAS_MAX_LENGTH, 'alias_too_long');

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => code in countries, 'country_required');

export function getAliasSearchKey(alias: string): string {
  return alias.toLowerCase();
}

/** Creates the profile of a user who has confirmed being an adult. */
export function createUserProfile(
  { id, email }: Pick<UserProfile, 'id' | 'email'>,
  { alias, country }: Pick<UserProfile, 'alias' | 'country'>,
  createdAt: EpochMs,
): UserProfile {
  return {
    id,
    email,
    alias,
    aliasSearchKey: getAliasSearchKey(alias),
    country,
    isAdultConfirmed: true,
    showOnLeaderboard: false,
    mutedNotificationTypes: [],
    createdAt,
    deletionRequestedAt: null,
  };
}
