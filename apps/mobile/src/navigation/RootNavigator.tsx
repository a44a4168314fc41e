import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useStore } from 'zustand';

import { linking } from './linking';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import type { RootRoutes } from './types';
import { useDeepLinks } from './useDeepLinks';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useAppServices } from '../hooks/useAppServices';
import { useTheme } from '../hooks/useTheme';
import { AccountContext } from '../state/contexts';

export function RootNavigator() {
  const { colors } = useTheme();
  const account = useStore(useAppServices().authStore, (state) => state.account);
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  useDeepLinks(navigationRef, account !== null);
  const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <ErrorBoundary>
      <NavigationContainer ref={navigationRef} linking={linking} theme={navigationTheme}>
        {account ? (
          <AccountContext value={account}>
            <SignedInNavigator />
          </AccountContext>
        ) : (
          <SignedOutNavigator />
        )}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
