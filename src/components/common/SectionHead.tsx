import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { TOUCH_TARGET } from '@assets/theme';
import { OBSERVATION_OLD_AFTER } from '@config/limits';
import { useFormat, useNow } from '@hooks/runtime';
import { Caption, Heading } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

const Band = styled.View(({ theme }) => ({
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: 12,
  minHeight: TOUCH_TARGET,
  paddingHorizontal: 12,
  borderRadius: 6,
  backgroundColor: theme.colours.band,
}));

interface Updated {
  at: number;
  onRefresh(): void;
}

/** Also refreshes, for those who cannot pull. */
const UpdatedAt = ({ at, onRefresh }: Updated) => {
  const { t, moment } = useFormat();
  const now = useNow();
  const tone = now - at > OBSERVATION_OLD_AFTER ? 'alert' : 'secondary';
  const text = t('common.updated', { time: moment(at, now) });
  return (
    <Touchable
      testID="refresh"
      aria-label={`${text}. ${t('common.refresh')}`}
      onPress={onRefresh}
      style={styles.updated}>
      <Caption tone={tone} style={layout.shrink}>
        {text}
      </Caption>
      <Icon name="refresh" size={14} tone={tone} />
    </Touchable>
  );
};

export const SectionHead = ({
  title,
  updated,
}: {
  title: string;
  updated?: Updated;
}) => (
  <Band>
    <Heading style={styles.title}>{title}</Heading>
    {updated && <UpdatedAt {...updated} />}
  </Band>
);

const styles = StyleSheet.create({
  title: { flexShrink: 1, paddingVertical: 10 },
  updated: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    flexShrink: 1,
  },
});
