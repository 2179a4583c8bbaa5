import { renderConsole } from './renderConsole';
import { readFirebaseOptions } from './services/consoleConfig';
import { createConsoleServices } from './services/consoleServices';

renderConsole(() => createConsoleServices(readFirebaseOptions(import.meta.env)));
