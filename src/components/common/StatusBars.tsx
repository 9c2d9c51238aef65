import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { useHour } from '@hooks/clock';
import { useBuild, useFormat, useOnline } from '@hooks/store';
import { Icon } from './Icon';
import { Row } from './layout';
import { StorageNotice } from './StorageNotice';
import { Caption } from './text';

const Bar = styled(Row)<{ $sky?: string }>(({ theme, $sky }) => ({
  justifyContent: 'center',
  paddingHorizontal: SPACE.l,
  paddingVertical: SPACE.xs,
  backgroundColor: $sky ?? theme.colours.selected,
}));

const OfflineBar = ({ updatedAt }: { updatedAt?: number }) => {
  const { t, moment } = useFormat();
  const now = useHour();
  return (
    useIsFocused() && (
      <Bar testID="offline-bar" aria-live="polite">
        <Icon name="offline" size={16} />
        <Caption $tone="title" $weight="medium" $flex="shrink">
          {updatedAt === undefined
            ? t('common.offline')
            : t('common.offlineUpdated', { time: moment(updatedAt, now) })}
        </Caption>
      </Bar>
    )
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
  const { t } = useFormat();
  const { demo } = useBuild();
  const online = useOnline();
  return (
    <View>
      {demo && (
        <Bar testID="demo-mark" $sky={sky}>
          <Caption $tone={sky ? 'yellow' : 'title'} $weight="medium">
            {t('common.demo')}
          </Caption>
        </Bar>
      )}
      {!online && <OfflineBar updatedAt={updatedAt} />}
      <StorageNotice />
    </View>
  );
};
