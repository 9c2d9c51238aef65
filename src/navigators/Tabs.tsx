import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch } from '@hooks/store';
import { MapsScreen } from '@screens/MapsScreen';
import { WarningsScreen } from '@screens/WarningsScreen';
import { onNotificationTap } from '@store/notifications/notificationThunks';
import { HomeTab, MoreTab } from './stacks';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<Routes['Tabs']>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const Tabs = () => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      dispatch(
        onNotificationTap(() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Warnings', params: {} },
            { pop: true }
          )
        )
      ),
    [dispatch, navigation]
  );
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenOptions={{ headerShown: false, popToTopOnBlur: true }}>
      <Tab.Screen name="Weather" getComponent={() => HomeTab} />
      <Tab.Screen name="Warnings" getComponent={() => WarningsScreen} />
      <Tab.Screen name="Maps" getComponent={() => MapsScreen} />
      <Tab.Screen name="More" getComponent={() => MoreTab} />
    </Tab.Navigator>
  );
};
