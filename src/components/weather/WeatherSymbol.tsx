import { memo } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { symbolLayers } from '@assets/glyphs';
import { symbolOf, type Condition } from '@domain/weather/conditions';
import { MISSING } from '@domain/wording/formatter';
import { Glyph } from '../common/Glyph';
import { CENTRED } from '../common/layout';
import { BodyText } from '../common/text';

interface Props {
  condition: Condition | null;
  daylight: boolean;
  size: number;
}

const Square = styled.View<{ $size: number }>(({ $size }) => ({
  ...CENTRED,
  width: $size,
  height: $size,
}));
const LAYER = { position: 'absolute', top: 0, left: 0 } as const;

export const WeatherSymbol = memo(({ condition, daylight, size }: Props) => {
  const { colours } = useTheme();
  const name = symbolOf(condition, daylight);
  return (
    <Square aria-hidden $size={size}>
      {name ? (
        symbolLayers(name).map(([role, character]) => (
          <Glyph
            key={role}
            character={character}
            size={size}
            color={colours[role]}
            style={LAYER}
          />
        ))
      ) : (
        <BodyText $tone="secondary">{MISSING}</BodyText>
      )}
    </Square>
  );
});
