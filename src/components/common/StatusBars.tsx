import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { fixed, GUTTER } from '@assets/theme';
import {
  useAppSelector,
  useFormat,
  useText,
  useNow,
  useOnline,
  useRuntime,
} from '@hooks/runtime';
import { Caption } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Notice } from './Notice';

const Bar = styled.View(({ theme }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 8,
  paddingHorizontal: GUTTER,
  paddingVertical: 4,
  backgroundColor: theme.colours.selected,
}));

const OfflineBar = ({ updatedAt }: { updatedAt?: number }) => {
  const { t, moment } = useFormat();
  const now = useNow();
  return (
    <Bar testID="offline-bar" aria-live="polite">
      <Icon name="offline" size={16} />
      <Caption tone="title" weight="medium" style={layout.shrink}>
        {updatedAt === undefined
          ? t('common.offline')
          : t('common.offlineUpdated', { time: moment(updatedAt, now) })}
      </Caption>
    </Bar>
  );
};

/** What holds for a whole screen: demo data, no connection, a storage fault. */
export const StatusBars = ({
  updatedAt,
  sky,
}: {
  updatedAt?: number;
  sky?: string;
}) => {
  const t = useText();
  const { platform, syncRecords } = useRuntime();
  const online = useOnline();
  const focused = useIsFocused();
  const problem = useAppSelector((state) => state.device.storageProblem);
  return (
    <View>
      {platform.build.demo && (
        <Bar
          testID="demo-mark"
          style={sky !== undefined && { backgroundColor: sky }}>
          <Caption
            tone="title"
            weight="medium"
            color={sky && fixed.skySymbol.sun}>
            {t('common.demo')}
          </Caption>
        </Bar>
      )}
      {focused && !online && <OfflineBar updatedAt={updatedAt} />}
      {focused && problem && (
        <Notice
          testID="storage-problem"
          icon="warning"
          text={t(`storage.${problem}`)}
          action={
            problem === 'newer'
              ? null
              : { label: t('common.retry'), onPress: syncRecords }
          }
        />
      )}
    </View>
  );
};
