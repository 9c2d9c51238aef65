import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { AboutScreen } from '@screens/AboutScreen';
import { CalendarScreen } from '@screens/CalendarScreen';
import { DayScreen } from '@screens/DayScreen';
import { HomeScreen } from '@screens/HomeScreen';
import { MoreScreen } from '@screens/MoreScreen';
import { OnThisDayScreen } from '@screens/OnThisDayScreen';
import { SettingsScreen } from '@screens/SettingsScreen';
import { WaterScreen } from '@screens/WaterScreen';

// In a browser a card would otherwise grow with its content, and not scroll.
export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // Each screen has its own ground, and a colour here would load a library to read it.
  cardStyle: { flex: 1, backgroundColor: undefined },
};

/** A stack's first screen never slides in, and follows the one that covers it. */
export const FIRST_SCREEN: StackNavigationOptions = { animation: 'none' };

// Screens are given by `getComponent`, so that each loads when it is first opened.
const Weather = createStackNavigator<Routes['Weather']>();
const More = createStackNavigator<Routes['More']>();

export const HomeTab = () => (
  <Weather.Navigator screenOptions={STACK_OPTIONS}>
    <Weather.Screen
      name="Home"
      options={FIRST_SCREEN}
      getComponent={() => HomeScreen}
    />
    <Weather.Screen name="Day" getComponent={() => DayScreen} />
    <Weather.Screen name="OnThisDay" getComponent={() => OnThisDayScreen} />
    <Weather.Screen name="Calendar" getComponent={() => CalendarScreen} />
  </Weather.Navigator>
);

export const MoreTab = () => (
  <More.Navigator screenOptions={STACK_OPTIONS}>
    <More.Screen name="Menu" getComponent={() => MoreScreen} />
    <More.Screen name="Water" getComponent={() => WaterScreen} />
    <More.Screen name="Calendar" getComponent={() => CalendarScreen} />
    <More.Screen name="Settings" getComponent={() => SettingsScreen} />
    <More.Screen name="About" getComponent={() => AboutScreen} />
  </More.Navigator>
);
