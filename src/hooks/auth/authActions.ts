import type { ProfileFormValues, SignInFormValues, SignUpFormValues } from '@phasecrest/domain';

import { signInWithCode, signInWithPassword } from '../../services/auth/signIn';
import { resumeSignUp, sendVerificationMail, signUp } from '../../services/auth/signUp';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';

export function usePasswordSignIn(): Action<SignInFormValues> {
  const services = useServices();
  return useAction((values) => signInWithPassword(services, values));
}

export function useCodeSignIn(code: string): Action {
  const services = useServices();
  return useAction(() => signInWithCode(services, code));
}

export function useSignUp(): Action<SignUpFormValues> {
  const services = useServices();
  return useAction((values) => signUp(services, values));
}

export function useResumeSignUp(): Action<ProfileFormValues> {
  const services = useServices();
  return useAction((values) => resumeSignUp(services, values));
}

export function useSendVerificationMail(onSuccess: () => void): Action {
  const { auth } = useServices();
  return useAction(() => sendVerificationMail(auth), { onSuccess });
}
