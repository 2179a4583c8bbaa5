import { LOOPBACK_HOST, PORTS } from '../addresses';

/** Vite arguments that select the console's dev entry under the production configuration. */
export const CONSOLE_ENTRY_ARGUMENTS = [
  'dev/console',
  '--config=console/vite.config.ts',
  '--logLevel=warn',
];

export const CONSOLE_SERVER_ARGUMENTS = [
  ...CONSOLE_ENTRY_ARGUMENTS,
  `--host=${LOOPBACK_HOST}`,
  `--port=${PORTS.console}`,
  '--strictPort',
];
