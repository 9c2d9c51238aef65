import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import { MINUTE } from '@config/durations';
import type { Place } from '@domain/model';
import { moonAt, sunTimes } from '@domain/sky';
import { MISSING } from '@domain/wording/formatter';
import { useFormat } from '@hooks/store';
import { clockTime, noonOf } from '@utils/clock';
import { round } from '@utils/numbers';
import { BodyText, Caption } from '../common/text';
import { Icon } from '../common/Icon';
import { Card, Fill, Row, Stack } from '../common/layout';
import { SectionHead } from '../common/SectionHead';

/** The lit limb is a half circle and the terminator half an ellipse. */
const MoonDisc = memo(({ cycle }: { cycle: number }) => {
  const { colours } = useTheme();
  const waxing = cycle < 0.5;
  const bulge = Math.cos(2 * Math.PI * cycle);
  const limb = `A20 20 0 0 ${Number(waxing)} 22 42`;
  const terminator = `A${Math.abs(bulge) * 20} 20 0 0 ${Number(waxing !== bulge > 0)} 22 2`;
  return (
    <View aria-hidden>
      <Svg width={44} height={44}>
        <Circle cx={22} cy={22} r={21} fill={colours.moonDark} />
        <Path d={`M22 2${limb}${terminator}`} fill={colours.moonLit} />
      </Svg>
    </View>
  );
});

const Tiles = styled(Row)({ alignItems: 'stretch' });
const Tile = styled(Card).attrs({ $fill: 'tinted' } as const)(({ theme }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 136 * theme.fontScale,
  justifyContent: 'center',
}));

export const SunAndMoon = ({ place, date }: { place: Place; date: string }) => {
  const { t, percent } = useFormat();
  const sun = sunTimes(date, place);
  const moon = moonAt(noonOf(date));
  return (
    <Stack $gap="m">
      <SectionHead title={t('sky.title')} />
      <Tiles $wrap $gap="m">
        <Tile>
          {(['sunrise', 'sunset'] as const).map((event) => {
            const time = sun[event];
            return (
              <Row key={event} $gap="m" accessible testID={event}>
                <Icon name={event} />
                <Fill>
                  <Caption>{t(`sky.${event}`)}</Caption>
                  <BodyText $weight="bold">
                    {time === null
                      ? MISSING
                      : clockTime(round(time / MINUTE) * MINUTE)}
                  </BodyText>
                </Fill>
              </Row>
            );
          })}
        </Tile>
        <Tile accessible testID="moon">
          <Stack $centred $gap="xs">
            <MoonDisc cycle={moon.cycle} />
            <BodyText $weight="bold" $align="center">
              {t(`sky.phases.${moon.phase}`)}
            </BodyText>
            <Caption $align="center">
              {t('sky.lit', { percent: percent(moon.illumination) })}
            </Caption>
          </Stack>
        </Tile>
      </Tiles>
    </Stack>
  );
};
