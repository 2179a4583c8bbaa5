import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevServices } from './createDevServices';
import { TestCardSheetHost } from './payment/TestCardSheetHost';
import { App } from '../../App';

const services = createDevServices();

registerRootComponent(() =>
  createElement(TestCardSheetHost, null, createElement(App, { services })),
);
