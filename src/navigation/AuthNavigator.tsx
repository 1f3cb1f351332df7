import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SignInCodeScreen } from '@screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '@screens/auth/WelcomeScreen';
import { useNavigationTheme } from '@theme/useNavigationTheme';
import type { AuthStackParamList } from './types';

const AuthStack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator(): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <AuthStack.Navigator screenOptions={{ headerShown: false }}>
        <AuthStack.Screen name="Welcome" component={WelcomeScreen} />
        <AuthStack.Screen name="SignInCode" component={SignInCodeScreen} />
      </AuthStack.Navigator>
    </NavigationContainer>
  );
}
