import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@assets/theme';
import { Row } from './layout';
import { Heading } from './text';

const Band = styled(Row)(({ theme }) => ({
  rowGap: 0,
  minHeight: TOUCH_TARGET,
  alignContent: 'center',
  paddingHorizontal: SPACE.m,
  borderRadius: RADIUS.field,
  backgroundColor: theme.colours.band,
}));

const Title = styled(Heading)({ flexShrink: 1, paddingVertical: SPACE.s });

export const SectionHead = ({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) => (
  <Band $wrap $spread $gap="m">
    <Title>{title}</Title>
    {children}
  </Band>
);
