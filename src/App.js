import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from './api/queryClient.js';
import AppShell from './AppShell.js';
import { ServicesContext } from './hooks/useServices.js';
import { useStartup } from './hooks/useStartup.js';
import { i18n } from './locales/i18n.js';

/** `services` are the device adapters; platform/services.js builds the real ones. */
export default function App({ services }) {
  const [queryClient] = useState(createQueryClient);
  const isReady = useStartup(services, queryClient);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <AppShell />
          </SafeAreaProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
