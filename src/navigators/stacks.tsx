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
  cardStyle: { flex: 1 },
};

const Weather = createStackNavigator<Routes['Weather']>();
const More = createStackNavigator<Routes['More']>();

export const HomeTab = () => (
  <Weather.Navigator screenOptions={STACK_OPTIONS}>
    <Weather.Screen name="Home" component={HomeScreen} />
    <Weather.Screen name="Day" component={DayScreen} />
    <Weather.Screen name="OnThisDay" component={OnThisDayScreen} />
    <Weather.Screen name="Calendar" component={CalendarScreen} />
  </Weather.Navigator>
);

export const MoreTab = () => (
  <More.Navigator screenOptions={STACK_OPTIONS}>
    <More.Screen name="Menu" component={MoreScreen} />
    <More.Screen name="Water" component={WaterScreen} />
    <More.Screen name="Calendar" component={CalendarScreen} />
    <More.Screen name="Settings" component={SettingsScreen} />
    <More.Screen name="About" component={AboutScreen} />
  </More.Navigator>
);
