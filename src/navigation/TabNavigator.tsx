import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AlarmsScreen } from '../screens/alarms/AlarmsScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { MarketsScreen } from '../screens/markets/MarketsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TradingDayScreen } from '../screens/tradingDay/TradingDayScreen';
import { renderInTickScope } from './FocusedTickScope';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderInTickScope}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Markets" component={MarketsScreen} />
      <Tab.Screen name="Alarms" component={AlarmsScreen} />
      <Tab.Screen name="TradingDay" component={TradingDayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
