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

/** For a column with no gaps, where each layer can be drawn back over the last. */
export const SymbolInColumn = memo(({ condition, daylight, size }: Props) => {
  const { colours } = useTheme();
  const name = symbolOf(condition, daylight);
  if (!name)
    return (
      <View aria-hidden style={[CENTRED, { width: size, height: size }]}>
        <BodyText $tone="secondary">{MISSING}</BodyText>
      </View>
    );
  const overLast = { marginTop: -size };
  return symbolLayers(name).map(([role, character], index) => (
    <Glyph
      key={index}
      character={character}
      size={size}
      color={colours[role]}
      style={index > 0 ? overLast : undefined}
    />
  ));
});

export const WeatherSymbol = (props: Props) => (
  <View>
    <SymbolInColumn {...props} />
  </View>
);
