import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useUnistyles } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { linking } from './linking';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import type { RootRoutes } from './types';
import { useDeepLinks } from './useDeepLinks';
import { useAppServices } from '../hooks/useAppServices';
import { AccountContext } from '../state/contexts';

export function RootNavigator() {
  const { colors } = useUnistyles().theme;
  const account = useStore(useAppServices().authStore, (state) => state.account);
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  useDeepLinks(navigationRef, account !== null);
  const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={navigationTheme}>
      {account ? (
        <AccountContext value={account}>
          <SignedInNavigator />
        </AccountContext>
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}
