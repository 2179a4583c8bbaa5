import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { readAppConfig } from './src/services/appConfig';
import { createProductionServices } from './src/services/createProductionServices';

const services = createProductionServices(readAppConfig());

registerRootComponent(() => createElement(App, { services }));
