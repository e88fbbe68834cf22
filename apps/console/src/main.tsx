import '@fontsource/outfit/400.css';
import '@fontsource/outfit/500.css';
import '@fontsource/outfit/600.css';
import './theme.css';

import { isRefusal } from '@ride/contract';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { lazy, StrictMode, Suspense } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter, Route, Routes } from 'react-router';

import { ResetPasswordPage } from './sign-in/reset-password-page';
import { SignInPage } from './sign-in/sign-in-page';
import { StartPage } from './start/start-page';
import { SharedTripPage } from './trip/shared-trip-page';

const OperatorConsole = lazy(async () => ({
  default: (await import('./operator/operator-console')).OperatorConsole,
}));

const queryClient = new QueryClient({
  defaultOptions: {
    // A refusal is an answer, and asking again gets the same one.
    queries: { networkMode: 'always', retry: (failures, error) => !isRefusal(error) && failures < 2 },
    // Without a network a save fails at once, where it would otherwise wait unseen.
    mutations: { networkMode: 'always' },
  },
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <BrowserRouter>
        <Suspense>
          <Routes>
            <Route path="/sign-in" element={<SignInPage />} />
            <Route path="/reset-password" element={<ResetPasswordPage />} />
            <Route path="/trip/:token" element={<SharedTripPage />} />
            <Route path="/console/*" element={<OperatorConsole />} />
            <Route path="*" element={<StartPage />} />
          </Routes>
        </Suspense>
      </BrowserRouter>
    </QueryClientProvider>
  </StrictMode>,
);
