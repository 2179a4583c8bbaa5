import { use } from 'react';

import { ServicesContext } from '../context/ServicesContext';
import type { AppServices } from '../services/appServices';

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
