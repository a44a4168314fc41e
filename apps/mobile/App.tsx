import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/state/appServices';
import { AppServicesContext } from './src/state/contexts';
import { fontAssets } from './src/theme/fontAssets';

type Props = { services: AppServices };

export function App({ services }: Props) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppServicesContext value={services}>
            <I18nextProvider i18n={services.i18n}>
              <StatusBar style="light" />
              <RootNavigator />
            </I18nextProvider>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
