import { createContext } from 'react';

import type { ConsoleServices } from '../services/consoleServices';

export const ServicesContext = createContext<ConsoleServices | null>(null);
