import { useScrollToTop } from '@react-navigation/native';
import { RefreshControl, ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { GROUNDS, SPACE } from '@assets/theme';
import { Guard } from '@components/common/Guard';
import { Column, COVER, Fill, Page, Sections } from '@components/common/layout';
import { StatusBars } from '@components/common/StatusBars';
import { Footnote } from '@components/common/text';
import { LocationNotice } from '@components/location/LocationNotice';
import { OutsideNotice } from '@components/location/OutsideNotice';
import { RevokedNotice } from '@components/location/RevokedNotice';
import { useMoveAnnouncement } from '@components/location/useMoveAnnouncement';
import {
  HomeBanner,
  HomeWarningStatus,
} from '@components/warnings/HomeWarnings';
import { DailyForecast } from '@components/weather/DailyForecast';
import { Hero } from '@components/weather/Hero';
import { HomeCards } from '@components/weather/HomeCards';
import { HomeHeader } from '@components/weather/HomeHeader';
import { useHeroSky } from '@components/weather/useHeroSky';
import { useAppDispatch, useFormat } from '@hooks/store';
import { usePlaceWeather } from '@hooks/usePlaceWeather';
import { usePullToRefresh } from '@hooks/usePullToRefresh';
import { useScrollReset } from '@hooks/useScrollReset';
import { useWarnings } from '@hooks/useWarnings';
import { relocate } from '@store/location/locationThunks';
import { refreshResource } from '@store/resources/resourceThunks';
import { withShownPlace } from './withShownPlace';

// The sky that a pull uncovers, and that lies behind what comes before the hero.
const Backdrop = styled.View<{ $sky: string }>(({ $sky }) => ({
  ...COVER,
  backgroundColor: $sky,
}));
const Above = styled(Column)({ paddingVertical: SPACE.xs });
const Below = styled.View(({ theme }) => ({
  flexGrow: 1,
  backgroundColor: theme.colours.page,
}));
const Cards = styled(Sections)({ paddingTop: SPACE.m, gap: SPACE.m });
const AT_LEAST_FULL = { flexGrow: 1 };

export const HomeScreen = withShownPlace(({ userPlace }) => {
  const { place, isMyLocation } = userPlace;
  const { t } = useFormat();
  const dispatch = useAppDispatch();
  const weather = usePlaceWeather(place);
  const { forecast, readings } = weather;
  const sky = useHeroSky(weather, place);
  const warnings = useWarnings(userPlace);
  const urgent = warnings.storms[0]?.urgent;
  useMoveAnnouncement(userPlace);

  const scroller = useScrollReset(place.code);
  useScrollToTop(scroller);

  const pull = usePullToRefresh(() => {
    // The weather on screen refreshes without waiting for a fix.
    void dispatch(relocate());
    return Promise.all([
      forecast.refresh(),
      readings.refresh(),
      dispatch(refreshResource('warnings', null, true)),
    ]);
  });
  const banner = <HomeBanner storms={warnings.storms} />;

  return (
    <Page>
      <HomeHeader userPlace={userPlace} sky={sky[0]} />
      <StatusBars sky={sky[0]} updatedAt={forecast.value?.issuedAt} />
      <Fill>
        <Backdrop $sky={sky[0]} />
        <ScrollView
          ref={scroller}
          testID="home"
          refreshControl={
            <RefreshControl {...pull} tintColor={GROUNDS.sky.text} />
          }
          contentContainerStyle={AT_LEAST_FULL}>
          {urgent && <Above>{banner}</Above>}
          {userPlace.fromAbroad && (
            <Above>
              <OutsideNotice />
            </Above>
          )}
          <Hero place={place} weather={weather} sky={sky} />
          <Below>
            <Cards>
              {!urgent && banner}
              <Guard>
                <HomeWarningStatus verdict={warnings} />
              </Guard>
              <RevokedNotice />
              <LocationNotice following={isMyLocation} />
              <Guard>
                <DailyForecast
                  weather={weather}
                  timeline={warnings.timeline}
                  onRefresh={pull.onRefresh}
                />
              </Guard>
              <HomeCards userPlace={userPlace} snapshot={forecast.value} />
              <Footnote $align="center">{t('home.credit')}</Footnote>
            </Cards>
          </Below>
        </ScrollView>
      </Fill>
    </Page>
  );
});
