import { renderConsole } from '../../console/src/renderConsole';
import { createConsoleServices } from '../../console/src/services/consoleServices';
import { LOOPBACK_HOST } from '../addresses';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../connectEmulators';

renderConsole(() => {
  const services = createConsoleServices(EMULATOR_FIREBASE_OPTIONS);
  connectEmulators(services, LOOPBACK_HOST);
  return services;
});
