import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { feastsOn, nameDaysOn } from '@domain/calendar';
import { useFormat } from '@hooks/store';
import { ListRow } from '../common/ListRow';

export const TodayLinks = memo(({ today }: { today: string }) => {
  const { t, language } = useFormat();
  const holidays = feastsOn(today).filter(({ kind }) => kind === 'holiday');
  const names = [t('calendar.nameDays'), nameDaysOn(today)];
  const [title, detail] = holidays[0]
    ? [holidays.map((each) => each[language]).join(', '), names.join(': ')]
    : names;
  const navigation = useNavigation<StackNavigation<'Weather'>>();
  return (
    <View>
      <ListRow
        testID="name-days"
        icon="cake"
        title={title}
        detail={detail}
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
});
