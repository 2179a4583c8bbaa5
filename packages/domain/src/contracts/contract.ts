import { z } from 'zod';

/**
 * Who may call: anyone, any signed-in user, a user with a verified e-mail address, or an operator.
 * Every level except `public` also checks token revocation.
 */
export type CallableAccess = 'public' | 'signed_in' | 'verified' | 'operator';

/** The error codes that any callable can return. */
export const COMMON_ERROR_CODES = [
  'unauthenticated',
  'email_not_verified',
  'permission_denied',
  'invalid_request',
  'not_found',
  'rate_limited',
] as const;
export type CommonErrorCode = (typeof COMMON_ERROR_CODES)[number];

export interface CallableContract {
  access: CallableAccess;
  request: z.ZodType;
  /** Carries the response type only; declare it with `z.custom<Response>()`. */
  response: z.ZodType;
  errorCodes: readonly string[];
  /** Per signed-in user; `DEFAULT_CALLS_PER_MINUTE` if absent. A `public` handler limits itself. */
  maxCallsPerMinute?: number;
}

export type ContractMap = Record<string, CallableContract>;

export const DEFAULT_CALLS_PER_MINUTE = 60;
export const REASON_MAX_LENGTH = 500;

/** A document id, or a client-generated `requestId` that makes a retry idempotent. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export const reasonSchema = z
  .string()
  .trim()
  .min(1, 'reason_required')
  .max(REASON_MAX_LENGTH, 'reason_too_long');
