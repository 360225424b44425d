import i18n from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppContext, type AppContextValue } from './hooks/useAppContext';
import { initializeI18n } from './i18n';
import { ColorModeContext } from './theme/useTheme';

export function AppProviders({
  adapters,
  sessionService,
  children,
}: AppContextValue & { children: ReactNode }) {
  const [context] = useState(() => {
    initializeI18n(adapters.device.getLanguageTags());
    return { adapters, sessionService };
  });
  const colorMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => void sessionService.restoreSession(), [sessionService]);

  return (
    <AppContext value={context}>
      <I18nextProvider i18n={i18n}>
        <ColorModeContext value={colorMode}>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </ColorModeContext>
      </I18nextProvider>
    </AppContext>
  );
}
