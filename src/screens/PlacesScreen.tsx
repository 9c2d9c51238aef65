import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { IconButton, PillButton } from '@components/common/buttons';
import { COLUMN, Column } from '@components/common/layout';
import { TWO_LINE_ROW } from '@components/common/ListRow';
import { Screen } from '@components/common/Screen';
import { Caption } from '@components/common/text';
import { UseMyLocationRow } from '@components/location/UseMyLocationRow';
import { PlacesStatus } from '@components/places/PlacesStatus';
import { SavedPlaces } from '@components/places/SavedPlaces';
import type { Scroller } from '@components/places/useRowGestures';
import { useAppSelector, useFormat } from '@hooks/store';
import { useGoHome } from '@hooks/useGoHome';

// What is above and below the rows.
const FRAME_HEIGHT = 160;

const Hint = styled(Caption)({ paddingVertical: SPACE.l });
const Footer = styled(Column)<{ $inset: number }>(({ $inset }) => ({
  paddingTop: SPACE.s,
  paddingBottom: $inset + SPACE.m,
}));

export const PlacesScreen = () => {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { fontScale } = useTheme();
  const hasSaved = useAppSelector((state) => state.places.saved.length > 0);
  const [editing, setEditing] = useState(false);
  const [dragging, setDragging] = useState(false);

  const goHome = useGoHome();

  const reachAt = (y: number) =>
    Math.ceil(
      (y + height - FRAME_HEIGHT) / (TWO_LINE_ROW * Math.sqrt(fontScale))
    );
  const [reach, setReach] = useState(reachAt(0));
  const view = useRef<ScrollView>(null);
  const scroller = useRef<Scroller>({
    y: 0,
    by: (dy) =>
      view.current?.scrollTo({ y: scroller.current.y + dy, animated: false }),
  });

  return (
    <Screen
      title={t('places.title')}
      action={
        hasSaved && (
          <IconButton
            testID="edit-places"
            icon={editing ? 'check' : 'edit'}
            label={t(editing ? 'places.done' : 'places.edit')}
            onPress={() => setEditing(!editing)}
          />
        )
      }>
      <ScrollView
        ref={view}
        testID="places-list"
        scrollEnabled={!dragging}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scroller.current.y = contentOffset.y;
          setReach(Math.max(reach, reachAt(contentOffset.y)));
        }}
        contentContainerStyle={COLUMN}>
        <PlacesStatus reach={reach} />
        <UseMyLocationRow
          testID="places-use-my-location"
          withWeather
          onFollowing={goHome}
        />
        <SavedPlaces
          editing={editing}
          reach={reach}
          scroller={scroller}
          onDragging={setDragging}
          onChosen={goHome}
        />
        <Hint>{t(hasSaved ? 'places.hint' : 'places.empty')}</Hint>
      </ScrollView>
      <Footer $inset={bottom}>
        <PillButton
          testID="add-place"
          label={t('places.add')}
          onPress={() => navigation.navigate('Search')}
        />
      </Footer>
    </Screen>
  );
};
