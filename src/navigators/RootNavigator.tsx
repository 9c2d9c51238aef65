import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Guard } from '@components/common/Guard';
import { useAppSelector } from '@hooks/store';
import { PlacesScreen } from '@screens/PlacesScreen';
import { FirstSearchScreen, SearchScreen } from '@screens/SearchScreen';
import { WelcomeScreen } from '@screens/WelcomeScreen';
import { FIRST_SCREEN, STACK_OPTIONS } from './stacks';
import { Tabs } from './Tabs';

const Root = createStackNavigator<Routes['Root']>();
const guarded = ({ children }: { children: ReactElement }) => (
  <Guard>{children}</Guard>
);

/** Which screens exist follows from the store, so there is no Home without a place. */
export const RootNavigator = () => {
  const { dark, colours } = useTheme();
  // A first fix that comes late does not take the user out of Place Search.
  const hasPlace = useAppSelector(
    (state) =>
      state.places.saved.length > 0 ||
      (state.myLocation.last !== null && !state.locating.choosingFirst)
  );
  const introduced = useAppSelector((state) => state.places.introduced);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        background: colours.page,
        card: colours.bar,
      },
    }),
    [dark, colours]
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Root.Navigator screenOptions={STACK_OPTIONS} screenLayout={guarded}>
        {hasPlace && (
          <>
            <Root.Screen
              name="Tabs"
              options={FIRST_SCREEN}
              getComponent={() => Tabs}
            />
            <Root.Screen name="Places" getComponent={() => PlacesScreen} />
            <Root.Screen name="Search" getComponent={() => SearchScreen} />
          </>
        )}
        {!hasPlace && introduced && (
          <Root.Screen
            name="FirstSearch"
            getComponent={() => FirstSearchScreen}
          />
        )}
        {!hasPlace && !introduced && (
          <Root.Screen name="Welcome" getComponent={() => WelcomeScreen} />
        )}
      </Root.Navigator>
    </NavigationContainer>
  );
};
