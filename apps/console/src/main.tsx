import './fonts.css';
import './palette';
import './theme.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { lazy, StrictMode, Suspense } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';

import { WaitingPage } from './common/page-frame';
import { pageQueries } from './common/page-queries';
import { HelpPage, NotFoundPage, PrivacyPage, TermsPage } from './service/service-pages';
import { ResetPasswordPage } from './sign-in/reset-password-page';
import { SignInPage } from './sign-in/sign-in-page';
import { StartPage } from './start/start-page';
import { SharedTripPage } from './trip/shared-trip-page';

const OperatorConsole = lazy(async () => ({
  default: (await import('./operator/operator-console')).OperatorConsole,
}));

const router = createBrowserRouter([
  {
    errorElement: <WaitingPage failed onRetry={() => location.reload()} />,
    children: [
      { path: '/sign-in', element: <SignInPage /> },
      { path: '/reset-password', element: <ResetPasswordPage /> },
      { path: '/help', element: <HelpPage /> },
      { path: '/terms', element: <TermsPage /> },
      { path: '/privacy', element: <PrivacyPage /> },
      { path: '/trip/:token', element: <SharedTripPage /> },
      {
        path: '/console/*',
        element: (
          <Suspense>
            <OperatorConsole />
          </Suspense>
        ),
      },
      { index: true, element: <StartPage /> },
      { path: '*', element: <NotFoundPage /> },
    ],
  },
]);

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={pageQueries}>
      <RouterProvider router={router} />
    </QueryClientProvider>
  </StrictMode>,
);
