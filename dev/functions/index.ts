import { initializeApp } from 'firebase-admin/app';

import { createAppOptions, createDevServices } from './createDevServices';
import { createFunctions } from '../../functions/src/createFunctions';
import { DEV_PROJECT_ID } from '../addresses';
import { applyEmulatorEnvironment } from '../emulatorEnvironment';

applyEmulatorEnvironment();
// firebase-functions verifies ID tokens and decodes trigger events with the default app.
initializeApp(createAppOptions(DEV_PROJECT_ID));

export = createFunctions(() => createDevServices());
