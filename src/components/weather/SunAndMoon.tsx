import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { fixed } from '@assets/theme';
import { MINUTE } from '@config/durations';
import type { Place } from '@domain/model';
import { moonAt, sunTimes } from '@domain/sky';
import { MISSING } from '@domain/wording/formatter';
import { useFormat } from '@hooks/runtime';
import { clockTime, noonOf } from '@utils/clock';
import { round } from '@utils/numbers';
import { AppText, Caption } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Card, layout, Row, Stack } from '../common/layout';
import { SectionHead } from '../common/SectionHead';

/** The lit limb is a half circle and the terminator half an ellipse. */
const MoonDisc = ({ cycle }: { cycle: number }) => {
  const waxing = cycle < 0.5;
  const bulge = Math.cos(2 * Math.PI * cycle);
  const limb = `A20 20 0 0 ${Number(waxing)} 22 42`;
  const terminator = `A${Math.abs(bulge) * 20} 20 0 0 ${Number(waxing !== bulge > 0)} 22 2`;
  return (
    <View aria-hidden>
      <Svg width={44} height={44}>
        <Circle cx={22} cy={22} r={21} fill={fixed.moonDark} />
        <Path d={`M22 2${limb}${terminator}`} fill={fixed.moonLit} />
      </Svg>
    </View>
  );
};

export const SunAndMoon = ({ place, date }: { place: Place; date: string }) => {
  const { t, percent } = useFormat();
  const tile = [styles.tile, { flexBasis: 136 * useTheme().fontScale }];
  const sun = sunTimes(date, place);
  const moon = moonAt(noonOf(date));
  return (
    <Stack $gap={12}>
      <SectionHead title={t('sky.title')} />
      <View style={styles.tiles}>
        <Card $fill="tinted" style={tile}>
          {(['sunrise', 'sunset'] as const).map((event) => {
            const time = sun[event];
            return (
              <Row key={event} $gap={12} accessible testID={event}>
                <Icon name={event} />
                <View style={layout.fill}>
                  <Caption>{t(`sky.${event}`)}</Caption>
                  <AppText weight="bold">
                    {time === null
                      ? MISSING
                      : clockTime(round(time / MINUTE) * MINUTE)}
                  </AppText>
                </View>
              </Row>
            );
          })}
        </Card>
        <Card
          $fill="tinted"
          accessible
          testID="moon"
          style={[tile, layout.centred]}>
          <MoonDisc cycle={moon.cycle} />
          <View>
            <AppText weight="bold" align="center">
              {t(`sky.phases.${moon.phase}`)}
            </AppText>
            <Caption align="center">
              {t('sky.lit', { percent: percent(moon.illumination) })}
            </Caption>
          </View>
        </Card>
      </View>
    </Stack>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tile: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
