import { use } from 'react';

import { ServicesContext } from '../context/ServicesContext';
import type { ConsoleServices } from '../services/consoleServices';

export function useServices(): ConsoleServices {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}
