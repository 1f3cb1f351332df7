import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { MainStackParamList } from '../types';

export const MainStack = createNativeStackNavigator<MainStackParamList>();

type MainStackType = typeof MainStack;

// Types `useNavigation()` everywhere with the routes of this stack.
declare module '@react-navigation/core' {
  interface RootNavigator extends MainStackType {}
}
