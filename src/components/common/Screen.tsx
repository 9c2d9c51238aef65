import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { TOUCH_TARGET } from '@assets/theme';
import { useText } from '@hooks/runtime';
import { Heading } from './AppText';
import { IconButton } from './buttons';
import { Guard } from './Guard';
import { layout, Page, Row } from './layout';
import { StatusBars } from './StatusBars';

/** The row under the status bar, whose icons it keeps readable. */
export const TopBar = ({
  sky,
  children,
}: {
  sky?: string;
  children: ReactNode;
}) => {
  const { colours, dark } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  const frame = {
    paddingTop: top + 4,
    paddingLeft: left + 8,
    paddingRight: right + 8,
    backgroundColor: sky ?? colours.bar,
    borderBottomColor: sky ?? colours.hairline,
  };
  return (
    <Row $gap={4} style={[styles.bar, frame]}>
      {focused && (
        <StatusBar barStyle={sky || dark ? 'light-content' : 'dark-content'} />
      )}
      {children}
    </Row>
  );
};

interface Props {
  title: string;
  /** A tab's first screen has no way back. */
  root?: boolean;
  action?: ReactNode;
  /** When the data shown was fetched, for the offline bar. */
  updatedAt?: number;
  children: ReactNode;
}

export const Screen = ({ title, root, action, updatedAt, children }: Props) => {
  const t = useText();
  const navigation = useNavigation();
  return (
    <Page>
      <TopBar>
        <View style={styles.side}>
          {!root && (
            <IconButton
              testID="back"
              icon="back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <Heading align="center" maxScale={1.4} style={layout.fill}>
          {title}
        </Heading>
        <View style={styles.side}>{action}</View>
      </TopBar>
      <StatusBars updatedAt={updatedAt} />
      <Guard>{children}</Guard>
    </Page>
  );
};

export const ScrollBody = ({
  contentContainerStyle,
  ...props
}: ScrollViewProps) => (
  <ScrollView
    tabIndex={0}
    contentContainerStyle={[
      layout.column,
      layout.sections,
      contentContainerStyle,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  bar: { paddingBottom: 4, borderBottomWidth: 1 },
  side: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
});
