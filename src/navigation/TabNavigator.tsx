import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CalendarScreen } from '@screens/calendar/CalendarScreen';
import { HomeScreen } from '@screens/home/HomeScreen';
import { MedicinesScreen } from '@screens/medicines/MedicinesScreen';
import { MoneyScreen } from '@screens/money/MoneyScreen';
import { RecordsScreen } from '@screens/records/RecordsScreen';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Records" component={RecordsScreen} />
      <Tabs.Screen name="Medicines" component={MedicinesScreen} />
      <Tabs.Screen name="Money" component={MoneyScreen} />
    </Tabs.Navigator>
  );
}
