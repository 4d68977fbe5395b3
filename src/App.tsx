import { StyleSheet } from 'react-native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from './i18n';
import { SessionGate } from './navigation/SessionGate';
import { RecoveryScreen } from './screens/RecoveryScreen';
import type { Services } from './services/types';
import { ClockProvider } from './store/ClockProvider';
import { RemindersProvider } from './store/RemindersProvider';
import { ServicesContext } from './store/ServicesContext';
import { SessionProvider } from './store/SessionProvider';
import { TextScaleProvider } from './store/TextScaleProvider';
import { ThemeProvider, useTheme } from './store/ThemeProvider';
import { fontSources } from './theme/fonts';

void preventAutoHideAsync();

type Props = { services: Services };

export function App({ services }: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <ThemeProvider>
                <ThemedApp />
              </ThemeProvider>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp() {
  const { scheme } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  return (
    <TextScaleProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={RecoveryScreen} onError={() => hideSplashScreen()}>
        <ClockProvider>
          <SessionProvider>
            <RemindersProvider>
              {(areFontsLoaded || fontError) && <SessionGate />}
            </RemindersProvider>
          </SessionProvider>
        </ClockProvider>
      </ErrorBoundary>
    </TextScaleProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 }
});
