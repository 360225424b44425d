import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AppLockProvider } from '../components/lock/AppLockProvider';
import { useSessionService, useSessionState } from '../hooks/useAppContext';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { fontAssets } from '../theme/typography';
import { getAllowedRouteGroup, ROUTE_GROUPS } from './routeGroups';
import { useStackOptions } from './useStackOptions';

export function RootLayout() {
  const sessionService = useSessionService();
  const session = useSessionState();
  const stackOptions = useStackOptions();
  const [hasLoadedFonts, fontError] = useFonts(fontAssets);
  const isReady = session.status !== 'loading' && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (session.status === 'unreadable')
    return <RecoveryScreen retry={() => sessionService.restoreSession()} />;
  return (
    <AppLockProvider>
      <StatusBar style="auto" />
      <Stack screenOptions={stackOptions}>
        {ROUTE_GROUPS.map(group => (
          <Stack.Protected key={group} guard={group === getAllowedRouteGroup(session)}>
            <Stack.Screen name={group} />
          </Stack.Protected>
        ))}
      </Stack>
    </AppLockProvider>
  );
}
