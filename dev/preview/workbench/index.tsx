/** The preview page: two phones side by side, with the mail sink and the simulation switch. */
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {PhoneFrame} from './PhoneFrame';
import {ServerPanel} from './ServerPanel';

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <main>
      <PhoneFrame name="Rider" initialPosition="Helsinki, Mannerheimintie" />
      <PhoneFrame name="Driver" initialPosition="Helsinki, Hakaniemi" />
      <ServerPanel />
    </main>
  </QueryClientProvider>,
);
