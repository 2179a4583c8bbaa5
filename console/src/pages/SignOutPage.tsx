import { useEffect, type ReactElement } from 'react';
import { Navigate } from 'react-router-dom';

import { useServices } from '../hooks/useServices';
import { PATHS } from '../navigation/paths';
import { signOut } from '../services/session';

/** Signing out is a navigation, so that `DiscardGuard` can block it while a draft is unsaved. */
export function SignOutPage(): ReactElement {
  const services = useServices();
  useEffect(() => void signOut(services), [services]);
  return <Navigate to={PATHS.overview} replace />;
}
