import type { SignInFormValues } from '@phasecrest/domain';

import { useServices } from './useServices';
import { signIn } from '../services/session';

export function useSignIn(): (credentials: SignInFormValues) => Promise<void> {
  const services = useServices();
  return (credentials) => signIn(services, credentials);
}
