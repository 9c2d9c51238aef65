import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { fixed } from '@assets/theme';
import { useText } from '@hooks/runtime';
import type { Refreshable } from '@hooks/useResource';
import { AppText } from './AppText';
import { TextButton } from './buttons';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout, Row } from './layout';

interface Props {
  text: string;
  icon?: IconName;
  action?: { label: string; onPress(): unknown } | null;
  onSky?: boolean;
  testID?: string;
}

/** One calm line of status, with the next step beside it. */
export const Notice = ({
  text,
  icon = 'info',
  action,
  onSky,
  testID,
}: Props) => {
  const { colours, fontScale } = useTheme();
  const color = onSky ? fixed.onSky : undefined;
  const fill = { backgroundColor: onSky ? fixed.skyShade : colours.tinted };
  const room = { flexBasis: 170 * fontScale };
  return (
    <View testID={testID} aria-live="polite" style={[styles.notice, fill]}>
      <Row style={[styles.message, room]}>
        <Icon name={icon} size={18} color={color} />
        <AppText size={14} color={color} style={layout.fill}>
          {text}
        </AppText>
      </Row>
      {action && (
        <TextButton
          label={action.label}
          color={color}
          onPress={action.onPress}
          style={layout.shrink}
        />
      )}
    </View>
  );
};

interface FailureProps extends Pick<Props, 'onSky' | 'testID'> {
  of: Pick<Refreshable<unknown>, 'value' | 'failure' | 'fetching' | 'refresh'>;
  /** What failed, where the card does not make it plain. */
  subject?: string;
}

/** A card's own failure and retry. Cached data offline is the offline bar's to tell. */
export const FailureNotice = ({
  of,
  subject,
  testID = 'failure',
  onSky,
}: FailureProps) => {
  const t = useText();
  const { failure, value, fetching, refresh } = of;
  if (!failure || (failure === 'offline' && value !== undefined)) return null;
  return (
    <Notice
      testID={testID}
      onSky={onSky}
      icon={failure === 'offline' ? 'offline' : 'info'}
      text={[subject, t(`failure.${failure}`)].filter(Boolean).join(' ')}
      action={{
        label: t(fetching ? 'common.loading' : 'common.retry'),
        onPress: refresh,
      }}
    />
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 12,
    borderRadius: 10,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
});
