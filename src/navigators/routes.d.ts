import type {
  CompositeNavigationProp,
  NavigationProp,
  NavigatorScreenParams,
} from '@react-navigation/native';

declare global {
  /** Each navigator's routes. They are global, since screens may not import from here. */
  interface Routes {
    Weather: {
      Home: undefined;
      Day: { date: string };
      OnThisDay: undefined;
      Calendar: undefined;
    };
    More: {
      Menu: undefined;
      Water: undefined;
      Calendar: undefined;
      Settings: undefined;
      About: undefined;
    };
    Tabs: {
      Weather: NavigatorScreenParams<Routes['Weather']>;
      /** `first` is the id of the warning that was tapped. */
      Warnings: { first?: string } | undefined;
      Maps: undefined;
      More: NavigatorScreenParams<Routes['More']>;
    };
    Root: {
      Welcome: undefined;
      FirstSearch: undefined;
      Tabs: NavigatorScreenParams<Routes['Tabs']>;
      Places: undefined;
      Search: undefined;
    };
  }

  /** What a screen of one tab's stack can reach: that stack's routes and the root's. */
  type StackNavigation<Tab extends 'Weather' | 'More'> =
    CompositeNavigationProp<
      NavigationProp<Routes[Tab]>,
      NavigationProp<Routes['Root']>
    >;

  namespace ReactNavigation {
    interface RootParamList extends Pick<
      Routes['Root'],
      keyof Routes['Root']
    > {}
  }
}
