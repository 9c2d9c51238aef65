import { memo, useId } from 'react';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import { SYMBOL_VIEW_BOX, symbolPaths } from '@assets/symbols';
import { MISSING } from '@domain/wording/formatter';
import { symbolOf, type Condition } from '@domain/weather/conditions';
import { BodyText } from '../common/text';
import { CENTRED } from '../common/layout';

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

export const WeatherSymbol = memo(({ condition, daylight, size }: Props) => {
  const { colours } = useTheme();
  // In a browser, clip ids are shared by the whole page.
  const id = useId().replace(/\W/g, '');
  const name = symbolOf(condition, daylight);
  const paths = name ? symbolPaths(name, colours) : [];
  return (
    <Square aria-hidden $size={size}>
      {name ? (
        <Svg viewBox={SYMBOL_VIEW_BOX} width={size} height={size}>
          <Defs>
            {paths.map(
              ({ clip }, index) =>
                clip && (
                  <ClipPath key={index} id={`${id}c${index}`}>
                    <Path d={clip} />
                  </ClipPath>
                )
            )}
          </Defs>
          {paths.map(({ clip, ...path }, index) => (
            <Path
              key={index}
              {...path}
              clipPath={clip && `url(#${id}c${index})`}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      ) : (
        <BodyText $tone="secondary">{MISSING}</BodyText>
      )}
    </Square>
  );
});
