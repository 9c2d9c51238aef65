import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListRow } from '@components/common/ListRow';
import { Screen, ScrollBody } from '@components/common/Screen';
import { useFormat } from '@hooks/store';

const ITEMS = [
  { id: 'water', route: 'Water', icon: 'water' },
  { id: 'calendar', route: 'Calendar', icon: 'calendar' },
  { id: 'settings', route: 'Settings', icon: 'settings' },
  { id: 'about', route: 'About', icon: 'info' },
] as const;

export const MoreScreen = () => {
  const { t } = useFormat();
  const navigation = useNavigation<StackNavigation<'More'>>();
  return (
    <Screen root title={t('tabs.more')}>
      <ScrollBody>
        <View>
          {ITEMS.map(({ id, route, icon }) => (
            <ListRow
              key={id}
              testID={`open-${id}`}
              icon={icon}
              title={t(`${id}.title`)}
              trailingIcon="next"
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
};
