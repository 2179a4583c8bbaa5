import { useAction, type Action } from './useAction';
import { useServices } from './useServices';
import { signOut } from '../services/auth/signOut';

export function useSignOut(): Action {
  const services = useServices();
  return useAction(() => signOut(services), { isAllowedOffline: true });
}
