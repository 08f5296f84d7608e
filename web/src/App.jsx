import { CssBaseline, ThemeProvider } from '@mui/material';
import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { RouterProvider } from 'react-router';
import { ToastHost } from './components/ToastHost';
import { THEME } from './constants/theme';
import { createI18n } from './i18n';
import { router } from './navigation/router';
import { queryClient } from './services/query-client';

const i18n = createI18n();

export function App() {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={THEME} noSsr>
        <CssBaseline enableColorScheme />
        <QueryClientProvider client={queryClient}>
          <RouterProvider router={router} />
        </QueryClientProvider>
        <ToastHost />
      </ThemeProvider>
    </I18nextProvider>
  );
}
