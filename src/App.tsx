import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import type { AppAdapters } from './adapters';
import { AppProviders } from './AppProviders';
import { SessionService } from './services/auth/sessionService';

// The root layout hides the splash screen once the fonts and the session have loaded.
void preventAutoHideAsync();

const routes = require.context('./routes');

/**
 * Returns the root component. Android remounts it in the same runtime whenever it recreates the
 * activity, so the session service, which holds the open database, is constructed outside it.
 */
export function createApp(adapters: AppAdapters, apiBaseUrl: string): ComponentType {
  const sessionService = new SessionService(adapters, apiBaseUrl);
  return function App() {
    return (
      <AppProviders adapters={adapters} sessionService={sessionService}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
