import type { ReactElement } from 'react';
import { RouterProvider } from 'react-router-dom';

import { ToastHost } from './components/ui/toast-host/ToastHost';
import { ServicesContext } from './context/ServicesContext';
import { router } from './navigation/router';
import type { ConsoleServices } from './services/consoleServices';

export function App({ services }: { services: ConsoleServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <RouterProvider router={router} />
      <ToastHost />
    </ServicesContext>
  );
}
