import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { LEVEL_BANDS, SPACE } from '@assets/theme';
import type { Warning } from '@domain/warnings/timeline';
import { warningTitle } from '@domain/wording/warnings';
import { useFormat } from '@hooks/store';
import { Gradient } from '../common/Gradient';
import { Ground } from '../common/Ground';
import { Icon } from '../common/Icon';
import { Fill } from '../common/layout';
import { BodyText, Caption } from '../common/text';
import { WarningBadge } from './WarningBadge';

interface Props {
  warning: Warning;
  when: string;
  /** It is a button's face, and not a card's heading. */
  leadsOn?: boolean;
  children?: ReactNode;
}

const Band = styled(Gradient)({
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.m,
  paddingHorizontal: SPACE.m,
  paddingVertical: SPACE.s,
});

/** A warning's name and level, in words and on its colour. */
export const LevelBand = ({ warning, when, leadsOn, children }: Props) => {
  const format = useFormat();
  const { level, phenomenon } = warning;
  return (
    <Ground name="level">
      <Band colors={LEVEL_BANDS[level]}>
        <WarningBadge level={level} phenomenon={phenomenon} />
        <Fill>
          <BodyText $weight="bold" role={leadsOn ? undefined : 'heading'}>
            {warningTitle(warning, format)}
          </BodyText>
          <Caption $weight="medium">{`${format.t(`levels.${level}`)} · ${when}`}</Caption>
          {children}
        </Fill>
        {leadsOn && <Icon name="next" size={20} />}
      </Band>
    </Ground>
  );
};
