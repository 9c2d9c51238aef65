import { styled } from 'styled-components/native';
import type { IconName } from '@assets/glyphs';
import { RADIUS, SPACE } from '@assets/theme';
import { TextButton } from './buttons';
import { Icon } from './Icon';
import { Row } from './layout';
import { Caption } from './text';

interface Props {
  text: string;
  icon?: IconName;
  action?: { label: string; onPress(): unknown } | false | null;
  testID?: string;
}

const Frame = styled(Row)(({ theme }) => ({
  justifyContent: 'flex-end',
  rowGap: 0,
  paddingHorizontal: SPACE.m,
  borderRadius: RADIUS.card,
  backgroundColor: theme.colours.tinted,
}));

const Message = styled(Row)(({ theme }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 170 * theme.fontScale,
  paddingVertical: SPACE.m,
}));

/** One calm line of status, with the next step beside it. */
export const Notice = ({ text, icon = 'info', action, testID }: Props) => (
  <Frame $wrap $gap="m" testID={testID} aria-live="polite">
    <Message>
      <Icon name={icon} size={18} />
      <Caption $tone="text" $flex="fill">
        {text}
      </Caption>
    </Message>
    {action && <TextButton label={action.label} onPress={action.onPress} />}
  </Frame>
);
