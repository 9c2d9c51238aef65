import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import type { Warning } from '@domain/warnings/timeline';
import { warningTitle } from '@domain/wording/warnings';
import { useFormat } from '@hooks/store';
import { Icon } from '../common/Icon';
import { Fill, Row } from '../common/layout';
import { Caption, Span } from '../common/text';
import { WarningBadge } from './WarningBadge';

const Line = styled(Row)({
  paddingHorizontal: SPACE.m,
  paddingVertical: SPACE.s,
});

interface Props {
  warning: Warning;
  when: string;
  where?: string;
  children: ReactNode;
}

/** A warning that is far off, in time or at sea, or stands beside a worse one. */
export const WarningLine = ({ warning, when, where, children }: Props) => {
  const format = useFormat();
  const { level, phenomenon } = warning;
  return (
    <Line $gap="m">
      <WarningBadge level={level} phenomenon={phenomenon} size={24} />
      <Fill>
        <Caption $tone="text">
          {where && `${where}: `}
          <Span $weight="bold">{warningTitle(warning, format)}</Span>
          {` · ${format.t(`levels.${level}`)} · ${when}`}
        </Caption>
        {children}
      </Fill>
      <Icon name="next" size={20} />
    </Line>
  );
};
