import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import type { Warning } from '@domain/warnings/timeline';
import { nextTurn, warningTitle } from '@domain/wording/warnings';
import { useFormat } from '@hooks/store';
import { useWarningClock } from '@hooks/useWarnings';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { Caption, Span } from '../common/text';
import { WarningBadge } from './WarningBadge';

const Line = styled(Row)({
  paddingHorizontal: SPACE.m,
  paddingVertical: SPACE.s,
});

/** A warning that is far off, in time or at sea. */
export const WarningLine = ({
  warning,
  where,
}: {
  warning: Warning;
  where?: string;
}) => {
  const format = useFormat();
  const now = useWarningClock();
  const { level, phenomenon } = warning;
  return (
    <Line $gap="m">
      <WarningBadge level={level} phenomenon={phenomenon} size={24} />
      <Caption $tone="text" $flex="fill">
        {where && `${where}: `}
        <Span $weight="bold">{warningTitle(warning, format)}</Span>
        {` · ${format.t(`levels.${level}`)} · ${nextTurn(warning, format, now)}`}
      </Caption>
      <Icon name="next" size={20} />
    </Line>
  );
};
