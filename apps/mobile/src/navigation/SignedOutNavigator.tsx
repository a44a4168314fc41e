import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRoutes } from './types';
import { PasswordResetScreen } from '../screens/PasswordResetScreen';
import { RegistrationScreen } from '../screens/RegistrationScreen';
import { SignInScreen } from '../screens/SignInScreen';

const Stack = createNativeStackNavigator<RootRoutes>();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Registration" component={RegistrationScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
