import { useState } from 'react';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { BodyText } from '@components/common/text';
import { Chips } from '@components/common/Chips';
import { Guard } from '@components/common/Guard';
import { Icon } from '@components/common/Icon';
import { COLUMN, Fill, Stack } from '@components/common/layout';
import { Screen } from '@components/common/Screen';
import { TextUpTo } from '@components/common/TextUpTo';
import { EuropeMap } from '@components/map/EuropeMap';
import { RadarMap } from '@components/map/RadarMap';
import { RoadsMap } from '@components/map/RoadsMap';
import { useFormat, useOnline } from '@hooks/store';
import { withShownPlace } from './withShownPlace';

const VIEWS = ['radar', 'europe', 'roads'] as const;

const Switcher = styled.View({ alignItems: 'center', padding: SPACE.s });
const Placeholder = styled(Stack)(COLUMN);

export const MapsScreen = withShownPlace(({ userPlace }) => {
  const { t } = useFormat();
  const online = useOnline();
  const [view, setView] = useState<(typeof VIEWS)[number]>('radar');
  const maps = {
    radar: <RadarMap place={userPlace.place} />,
    europe: <EuropeMap />,
    roads: <RoadsMap />,
  };
  return (
    <Screen root title={t('tabs.maps')}>
      {/* The largest text would leave the map no room. */}
      <TextUpTo scale={1.3}>
        <Switcher>
          <Chips
            id="map"
            values={VIEWS}
            chosen={view}
            labelOf={(each) => t(`maps.${each}`)}
            onChoose={setView}
          />
        </Switcher>
        {online ? (
          <Fill>
            <Guard key={view}>{maps[view]}</Guard>
          </Fill>
        ) : (
          <Placeholder testID="map-offline" $flex="fill" $centred>
            <Icon name="offline" size={40} tone="secondary" />
            <BodyText $tone="secondary" $align="center">
              {t(view === 'radar' ? 'maps.radarOffline' : 'maps.offline')}
            </BodyText>
          </Placeholder>
        )}
      </TextUpTo>
    </Screen>
  );
});
