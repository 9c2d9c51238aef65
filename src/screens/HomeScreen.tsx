import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { fixed } from '@assets/theme';
import { Caption } from '@components/common/AppText';
import { Guard } from '@components/common/Guard';
import { layout, Page } from '@components/common/layout';
import { StatusBars } from '@components/common/StatusBars';
import { LocationNotice } from '@components/location/LocationNotice';
import { OutsideNotice } from '@components/location/OutsideNotice';
import { useMoveAnnouncement } from '@components/location/useMoveAnnouncement';
import { WarningBanner } from '@components/warnings/WarningBanner';
import { DailyForecast } from '@components/weather/DailyForecast';
import { Hero } from '@components/weather/Hero';
import { heroSky } from '@components/weather/heroSky';
import { HomeCards } from '@components/weather/HomeCards';
import { HomeHeader } from '@components/weather/HomeHeader';
import { isLithuanian } from '@domain/model';
import { useAppDispatch, useText, useNow } from '@hooks/runtime';
import { usePlaceWeather } from '@hooks/usePlaceWeather';
import { usePullToRefresh } from '@hooks/usePullToRefresh';
import { useWarnings } from '@hooks/useWarnings';
import { relocate } from '@store/location/locationThunks';
import { highest } from '@utils/numbers';
import { withShownPlace } from './withShownPlace';

export const HomeScreen = withShownPlace(({ watch }) => {
  const { place, isMyLocation } = watch;
  const t = useText();
  const dispatch = useAppDispatch();
  const page = { backgroundColor: useTheme().colours.page };
  const weather = usePlaceWeather(place);
  const { forecast, readings } = weather;
  const report = useWarnings();
  const sky = heroSky(weather, place, useNow());
  useMoveAnnouncement(watch);

  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [place.code]);

  const pull = usePullToRefresh(() => {
    // The weather on screen refreshes without waiting for a fix.
    void dispatch(relocate());
    return Promise.all([
      forecast.refresh(),
      readings.refresh(),
      report.refresh(),
    ]);
  });
  const updatedAt = highest([
    forecast.fetchedAt,
    weather.current && readings.fetchedAt,
  ]);

  return (
    <Page>
      <HomeHeader watch={watch} sky={sky[0]} />
      <StatusBars sky={sky[0]} updatedAt={updatedAt ?? undefined} />
      <View style={layout.fill}>
        <View style={[styles.overscroll, { backgroundColor: sky[0] }]} />
        <ScrollView
          ref={scroller}
          testID="home"
          refreshControl={<RefreshControl {...pull} tintColor={fixed.onSky} />}
          contentContainerStyle={[styles.content, page]}>
          <Hero key={place.code} place={place} weather={weather} sky={sky} />
          <View style={[layout.column, layout.sections]}>
            <Guard>
              {isLithuanian(place) && (
                <WarningBanner watch={watch} report={report} />
              )}
            </Guard>
            <LocationNotice following={isMyLocation} />
            {isMyLocation && <OutsideNotice />}
            <Guard>
              <DailyForecast
                key={place.code}
                weather={weather}
                onRefresh={pull.onRefresh}
              />
            </Guard>
            <HomeCards watch={watch} snapshot={forecast.value} />
            <Caption size={13} align="center">
              {t('home.credit')}
            </Caption>
          </View>
        </ScrollView>
      </View>
    </Page>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // The sky that a pull uncovers.
  overscroll: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
  },
});
