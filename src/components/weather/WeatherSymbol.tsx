import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import {
  SYMBOL_VIEW_BOX,
  symbolPaths,
  type SymbolColours,
} from '@assets/symbols';
import { MISSING } from '@domain/wording/formatter';
import { symbolOf, type Condition } from '@domain/weather/conditions';
import { AppText } from '../common/AppText';
import { layout } from '../common/layout';

interface Props {
  condition: Condition | null;
  daylight: boolean;
  size: number;
  ink?: SymbolColours;
}

export const WeatherSymbol = memo(
  ({ condition, daylight, size, ink }: Props) => {
    const { colours } = useTheme();
    // In a browser, clip ids are shared by the whole page.
    const id = useId().replace(/\W/g, '');
    const name = symbolOf(condition, daylight);
    const paths = name ? symbolPaths(name, ink ?? colours) : [];
    return (
      <View aria-hidden style={[layout.centred, { width: size, height: size }]}>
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
          <AppText tone="secondary" color={ink?.cloud}>
            {MISSING}
          </AppText>
        )}
      </View>
    );
  }
);
