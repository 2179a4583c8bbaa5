import { createBrowserRouter } from 'react-router-dom';

import { NEW_PRODUCT_PATH, PATHS, SIGN_OUT_PATH } from './paths';
import { NotFound } from '../components/shell/not-found/NotFound';
import { SessionGate } from '../components/shell/session-gate/SessionGate';
import { AccountPage } from '../pages/AccountPage';
import { AccountsPage } from '../pages/AccountsPage';
import { AuditLogPage } from '../pages/AuditLogPage';
import { RouteCrashPage } from '../pages/CrashPage';
import { DocumentPage } from '../pages/DocumentPage';
import { DocumentVersionPage } from '../pages/DocumentVersionPage';
import { ExchangeRatesPage } from '../pages/ExchangeRatesPage';
import { OverviewPage } from '../pages/OverviewPage';
import { PayoutPage } from '../pages/PayoutPage';
import { PayoutsPage } from '../pages/PayoutsPage';
import { NewProductPage, ProductPage } from '../pages/ProductPage';
import { ProductsPage } from '../pages/ProductsPage';
import { SignOutPage } from '../pages/SignOutPage';
import { TicketPage } from '../pages/TicketPage';
import { TicketsPage } from '../pages/TicketsPage';

export const router = createBrowserRouter([
  {
    element: <SessionGate />,
    errorElement: <RouteCrashPage />,
    children: [
      { path: PATHS.overview, element: <OverviewPage /> },
      { path: PATHS.payouts, element: <PayoutsPage /> },
      { path: `${PATHS.payouts}/:payoutId`, element: <PayoutPage /> },
      { path: PATHS.tickets, element: <TicketsPage /> },
      { path: `${PATHS.tickets}/:ticketId`, element: <TicketPage /> },
      { path: PATHS.accounts, element: <AccountsPage /> },
      { path: `${PATHS.accounts}/:accountId`, element: <AccountPage /> },
      { path: PATHS.products, element: <ProductsPage /> },
      { path: NEW_PRODUCT_PATH, element: <NewProductPage /> },
      { path: `${PATHS.products}/:productId`, element: <ProductPage /> },
      { path: `${PATHS.documents}/:documentKey?`, element: <DocumentPage /> },
      {
        path: `${PATHS.documents}/:documentKey/versions/:version`,
        element: <DocumentVersionPage />,
      },
      { path: PATHS.exchangeRates, element: <ExchangeRatesPage /> },
      { path: PATHS.auditLog, element: <AuditLogPage /> },
      { path: SIGN_OUT_PATH, element: <SignOutPage /> },
      { path: '*', element: <NotFound section="overview" /> },
    ],
  },
]);
