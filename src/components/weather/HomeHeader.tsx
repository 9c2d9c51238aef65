import { useNavigation } from '@react-navigation/native';
import { fixed } from '@assets/theme';
import type { Watch } from '@domain/warnings/areas';
import { placeArea } from '@domain/wording/places';
import { useFormat } from '@hooks/runtime';
import { useLocating } from '@hooks/useLocating';
import { AppText, Caption } from '../common/AppText';
import { IconButton } from '../common/buttons';
import { Icon } from '../common/Icon';
import { layout, Row } from '../common/layout';
import { TopBar } from '../common/Screen';
import { Touchable } from '../common/Touchable';

const ink = {
  color: fixed.onSky,
  maxScale: 1.4,
  align: 'center',
  style: layout.shrink,
} as const;

export const HomeHeader = ({ watch, sky }: { watch: Watch; sky: string }) => {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const { follow } = useLocating();
  const { place, isMyLocation } = watch;
  const area = isMyLocation ? t('location.mine') : placeArea(place, format);
  return (
    <TopBar sky={sky}>
      <IconButton
        onSky
        testID="locate"
        icon="locate"
        label={t('location.use')}
        onPress={follow}
      />
      <Touchable
        testID="open-places"
        aria-label={`${place.name}, ${area}. ${t('places.title')}`}
        onPress={() => navigation.navigate('Places')}
        style={[layout.fill, layout.centred]}>
        <AppText testID="place-name" size={18} weight="bold" {...ink}>
          {place.name}
        </AppText>
        <Row $gap={4}>
          {isMyLocation && <Icon name="pin" size={13} color={fixed.onSky} />}
          <Caption {...ink}>{area}</Caption>
        </Row>
      </Touchable>
      <IconButton
        onSky
        testID="open-search"
        icon="search"
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
    </TopBar>
  );
};
