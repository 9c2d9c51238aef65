import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { SPACE, TOUCH_TARGET } from '@assets/theme';
import { useFormat } from '@hooks/store';
import { useStatusBar } from '@hooks/useStatusBar';
import { IconButton } from './buttons';
import { Guard } from './Guard';
import { Page, Row, SECTIONS } from './layout';
import { StatusBars } from './StatusBars';
import { Heading } from './text';

const Bar = styled(Row)<{ $insets: EdgeInsets; $sky?: string }>(
  ({ theme: { colours }, $insets, $sky }) => ({
    paddingTop: $insets.top + SPACE.xs,
    paddingLeft: $insets.left + SPACE.s,
    paddingRight: $insets.right + SPACE.s,
    paddingBottom: SPACE.xs,
    backgroundColor: $sky ?? colours.bar,
    borderBottomWidth: 1,
    borderBottomColor: $sky ?? colours.hairline,
  })
);

/** The row under the status bar. */
export const TopBar = ({
  sky,
  ...props
}: {
  sky?: string;
  children: ReactNode;
}) => {
  useStatusBar(sky !== undefined);
  return <Bar $gap="xs" $insets={useSafeAreaInsets()} $sky={sky} {...props} />;
};

const Side = styled.View({ minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET });

interface Props {
  title: string;
  /** A tab's first screen has no way back. */
  root?: boolean;
  action?: ReactNode;
  /** How old the data shown is, for the offline bar. */
  updatedAt?: number;
  children: ReactNode;
}

export const Screen = ({ title, root, action, updatedAt, children }: Props) => {
  const { t } = useFormat();
  const navigation = useNavigation();
  return (
    <Page>
      <TopBar>
        <Side>
          {!root && (
            <IconButton
              testID="back"
              icon="back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
        </Side>
        <Heading
          $align="center"
          $flex="fill"
          maxFontSizeMultiplier={1.4}
          numberOfLines={2}>
          {title}
        </Heading>
        <Side>{action}</Side>
      </TopBar>
      <StatusBars updatedAt={updatedAt} />
      <Guard>{children}</Guard>
    </Page>
  );
};

export const ScrollBody = styled.ScrollView.attrs({
  tabIndex: 0,
  contentContainerStyle: SECTIONS,
})``;
