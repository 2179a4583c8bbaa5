import type { ProfileFormValues } from '@phasecrest/domain';
import type { NavigationState } from '@react-navigation/native';
import { create } from 'zustand';

export type SessionStatus =
  'restoring' | 'signed_out' | 'profile_missing' | 'email_unverified' | 'signed_in';

export interface SessionUser {
  id: string;
  email: string;
}

interface SessionState {
  status: SessionStatus;
  /** Null while `status` is `restoring` or `signed_out`. */
  user: SessionUser | null;
  /** True if the server, not the user, ended the last session. */
  isExpired: boolean;
  /** The open screens, which the same user returns to after an expiry. */
  lastNavigation: { userId: string; state: NavigationState | undefined } | null;
  /** The code of an opened magic link, until it is redeemed or dismissed. */
  signInCode: string | null;
  /** The sign-up form's answers, which prefill the retry if the profile write fails. */
  profileDraft: ProfileFormValues | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  user: null,
  isExpired: false,
  lastNavigation: null,
  signInCode: null,
  profileDraft: null,
}));

export function storeSession(user: SessionUser, status: SessionStatus): void {
  useSessionStore.setState({ status, user, isExpired: false });
}

export function clearSession({ isExpired }: { isExpired: boolean }): void {
  useSessionStore.setState(({ lastNavigation }) => ({
    status: 'signed_out',
    user: null,
    isExpired,
    lastNavigation: isExpired ? lastNavigation : null,
    profileDraft: null,
  }));
}

export function setSignInCode(signInCode: string | null): void {
  useSessionStore.setState({ signInCode });
}
