import './zodConfig';
import './i18n/i18n';
import './styles/global.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import { CrashPage } from './pages/CrashPage';
import type { ConsoleServices } from './services/consoleServices';
import { applyTokenVariables } from './styles/tokenVariables';
import logoUrl from '../../assets/logo-mark.svg';

/** React renders after the page has loaded, when the browser has already requested /favicon.ico. */
function addIconLink(): void {
  const link = document.createElement('link');
  link.rel = 'icon';
  link.href = logoUrl;
  document.head.append(link);
}

/** Shows the error instead of the console if `createServices` throws, as on missing configuration. */
export function renderConsole(createServices: () => ConsoleServices): void {
  const container = document.getElementById('root');
  if (container === null) throw new Error('index.html has no element with id "root"');
  applyTokenVariables(document.documentElement);
  addIconLink();

  const root = createRoot(container);
  try {
    const services = createServices();
    root.render(
      <StrictMode>
        <App services={services} />
      </StrictMode>,
    );
  } catch (error) {
    root.render(<CrashPage error={error} />);
    throw error;
  }
}
