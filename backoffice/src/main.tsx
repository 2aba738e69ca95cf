import '@mantine/core/styles.css';
import './global.css';
import {MantineProvider} from '@mantine/core';
import {QueryClientProvider} from '@tanstack/react-query';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import {RouterProvider} from 'react-router/dom';
import {createQueryClient} from '../../src/api/queryClient';
import {SessionProvider} from './context/SessionContext';
import {ToastProvider} from './context/ToastContext';
import {language} from './i18n';
import {router} from './router';
import {resolveCssVariables, theme} from './theme';

document.documentElement.lang = language;

const queryClient = createQueryClient();

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto">
      <QueryClientProvider client={queryClient}>
        <SessionProvider>
          <ToastProvider>
            <RouterProvider router={router} />
          </ToastProvider>
        </SessionProvider>
      </QueryClientProvider>
    </MantineProvider>
  </StrictMode>,
);
