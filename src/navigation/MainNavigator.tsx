import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AccountLanguageEffect } from '@components/AccountLanguageEffect';
import { ReminderEffects } from '@components/reminders/ReminderEffects';
import { ConfirmProvider } from '@context/ConfirmProvider';
import { useNavigationTheme } from '@theme/useNavigationTheme';
import { navigationRef } from './navigationRef';
import { accountScreens } from './stacks/accountScreens';
import { calendarScreens } from './stacks/calendarScreens';
import { cycleScreens } from './stacks/cycleScreens';
import { embryoScreens } from './stacks/embryoScreens';
import { MainStack } from './stacks/MainStack';
import { medicineScreens } from './stacks/medicineScreens';
import { moneyScreens } from './stacks/moneyScreens';
import { subscriptionScreens } from './stacks/subscriptionScreens';
import { visitScreens } from './stacks/visitScreens';
import { TabNavigator } from './TabNavigator';
import type { MainStackParamList } from './types';

export interface MainNavigatorProps {
  linking: LinkingOptions<MainStackParamList>;
}

export function MainNavigator({ linking }: MainNavigatorProps): ReactNode {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking}>
      <ConfirmProvider>
        <MainStack.Navigator screenOptions={{ headerShown: false }}>
          <MainStack.Screen name="Tabs" component={TabNavigator} />
          {cycleScreens}
          {visitScreens}
          {embryoScreens}
          {calendarScreens}
          {medicineScreens}
          {moneyScreens}
          {accountScreens}
          {subscriptionScreens}
        </MainStack.Navigator>
        <ReminderEffects />
        <AccountLanguageEffect />
      </ConfirmProvider>
    </NavigationContainer>
  );
}
