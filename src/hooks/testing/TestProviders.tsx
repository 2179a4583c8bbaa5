import type { PropsWithChildren } from 'react';

import { QueryProvider } from '../../context/QueryProvider';
import { ServicesContext } from '../../context/ServicesContext';
import type { AppServices } from '../../services/appServices';

export const crashReporter = { reportError: jest.fn() };

const services = { crashReporter } as unknown as AppServices;

/** Provides what the generic hooks need, without Firebase. */
export function TestProviders({ children }: PropsWithChildren) {
  return (
    <ServicesContext value={services}>
      <QueryProvider>{children}</QueryProvider>
    </ServicesContext>
  );
}
