import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@assets/theme';
import { Caption } from '@components/common/text';
import { IconButton, PillButton } from '@components/common/buttons';
import { SECTIONS } from '@components/common/layout';
import { Screen } from '@components/common/Screen';
import { UseMyLocationRow } from '@components/location/UseMyLocationRow';
import { SavedPlaces } from '@components/places/SavedPlaces';
import { useAppSelector, useFormat } from '@hooks/store';

export const PlacesScreen = () => {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [editing, setEditing] = useState(false);
  const hasSaved = useAppSelector((state) => state.places.saved.length > 0);
  const goBack = () => navigation.goBack();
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
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={[SECTIONS, { paddingBottom: bottom + SPACE.l }]}>
        <View>
          <UseMyLocationRow
            testID="places-use-my-location"
            onFollowing={goBack}
          />
          <SavedPlaces
            editing={editing}
            scrollRef={scrollRef}
            onChosen={goBack}
          />
        </View>
        <Caption>{t(hasSaved ? 'places.hint' : 'places.empty')}</Caption>
        <PillButton
          testID="add-place"
          label={t('places.add')}
          onPress={() => navigation.navigate('Search')}
        />
      </Animated.ScrollView>
    </Screen>
  );
};
