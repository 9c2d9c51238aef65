import type { NavigatorScreenParams } from '@react-navigation/native';

export type WeatherRoutes = {
  Home: undefined;
  Day: { date: string };
  OnThisDay: undefined;
  Calendar: undefined;
};

export type MoreRoutes = {
  Menu: undefined;
  Water: undefined;
  Calendar: undefined;
  Settings: undefined;
  About: undefined;
};

export type TabRoutes = {
  Weather: NavigatorScreenParams<WeatherRoutes>;
  Warnings: undefined;
  Maps: undefined;
  More: NavigatorScreenParams<MoreRoutes>;
};

export type RootRoutes = {
  Welcome: undefined;
  FirstSearch: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Places: undefined;
  Search: undefined;
};

// A screen may name any route of its own navigator or of one above it.
declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends RootRoutes, TabRoutes, WeatherRoutes, MoreRoutes {}
  }
}
