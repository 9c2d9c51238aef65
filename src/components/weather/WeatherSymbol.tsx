import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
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

const LAYER = { position: 'absolute', top: 0, left: 0 } as const;

export const WeatherSymbol = memo(({ condition, daylight, size }: Props) => {
  const { colours } = useTheme();
  const name = symbolOf(condition, daylight);
  return (
    <View aria-hidden style={[CENTRED, { width: size, height: size }]}>
      {name ? (
        symbolLayers(name).map(([role, character], index) => (
          <Glyph
            key={index}
            character={character}
            size={size}
            color={colours[role]}
            style={LAYER}
          />
        ))
      ) : (
        <BodyText $tone="secondary">{MISSING}</BodyText>
      )}
    </View>
  );
});
