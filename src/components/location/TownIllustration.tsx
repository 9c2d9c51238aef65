import Svg, { Circle, Path } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import { COVER } from '../common/layout';

const FAR_TOWN =
  'M0 400V262h34v-22l20-16 20 16v34h22v-58h30v58h26v-30l16-14 16 14v30h60v-48l9-44 9 44v48h24v-26h38v26h20v-40l22-18 22 18v166z';
// A castle tower on its hill, and gabled houses beside it.
const NEAR_TOWN =
  'M0 400V318c50-6 78-42 112-46v-62h8v8h9v-8h9v8h9v-8h9v8h9v-8h8v62c34 6 50 34 80 40v-24l18-18 18 18v18h10v-30l20-20 20 20v30h12v-16l19-17 20 17v110z';
const FLAG = 'M142 210v-34h2v2h20v13h-20v19z';
const CLOUD = 'M36 200a16 16 0 0 1 4-31 24 24 0 0 1 46-6 19 19 0 0 1 10 37z';

/** Level ground, for a window wider than the town, however small that is drawn. */
const plainFrom = (y: number) => `M-9000 400V${y}h18400V400z`;

const Behind = styled.View(COVER);

export const TownIllustration = () => {
  const { colours } = useTheme();
  return (
    <Behind aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 140 390 230"
        preserveAspectRatio="xMidYMax meet">
        <Circle cx={300} cy={205} r={42} fill={colours.sun} />
        <Path d={CLOUD} fill={colours.townCloud} />
        <Path d={`${FAR_TOWN}${plainFrom(290)}`} fill={colours.townFar} />
        <Path
          d={`${NEAR_TOWN}${FLAG}${plainFrom(318)}`}
          fill={colours.townNear}
        />
      </Svg>
    </Behind>
  );
};
