import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { nameDaysOn } from '@domain/calendar';
import { useFormat } from '@hooks/store';
import { ListRow } from '../common/ListRow';

export const TodayLinks = ({ today }: { today: string }) => {
  const { t } = useFormat();
  const navigation = useNavigation<StackNavigation<'Weather'>>();
  return (
    <View>
      <ListRow
        testID="name-days"
        icon="cake"
        title={t('calendar.nameDays')}
        detail={nameDaysOn(today)}
        trailingIcon="next"
        onPress={() => navigation.navigate('Calendar')}
      />
      <ListRow
        testID="open-on-this-day"
        icon="history"
        title={t('onThisDay.title')}
        detail={t('onThisDay.hint')}
        trailingIcon="next"
        onPress={() => navigation.navigate('OnThisDay')}
      />
    </View>
  );
};
