import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import type { AppAdapters } from './adapters';
import { AppProviders } from './AppProviders';
import { SessionService } from './services/auth/sessionService';

// The root layout hides the splash screen once the fonts and the session have loaded.
void preventAutoHideAsync();

const routes = require.context('./routes');

export function App({ adapters, apiBaseUrl }: { adapters: AppAdapters; apiBaseUrl: string }) {
  const [sessionService] = useState(() => new SessionService(adapters, apiBaseUrl));
  return (
    <AppProviders adapters={adapters} sessionService={sessionService}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
