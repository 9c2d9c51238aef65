import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '@hooks/runtime';
import { MapsScreen } from '@screens/MapsScreen';
import { WarningsScreen } from '@screens/WarningsScreen';
import type { TabRoutes } from './routes';
import { MoreStack, WeatherStack } from './stacks';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const Tabs = () => {
  const navigation = useNavigation();
  const { notifier } = useRuntime().platform;
  useEffect(
    () =>
      notifier.onTap(() =>
        navigation.navigate('Tabs', { screen: 'Warnings' }, { pop: true })
      ),
    [notifier, navigation]
  );
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenOptions={{ headerShown: false, popToTopOnBlur: true }}>
      <Tab.Screen name="Weather" component={WeatherStack} />
      <Tab.Screen name="Warnings" component={WarningsScreen} />
      <Tab.Screen name="Maps" component={MapsScreen} />
      <Tab.Screen name="More" component={MoreStack} />
    </Tab.Navigator>
  );
};
