import { useState } from 'react';
import { AppText, Caption } from '@components/common/AppText';
import { TextButton } from '@components/common/buttons';
import { DayStepper } from '@components/common/DayStepper';
import { Card } from '@components/common/layout';
import { Screen, ScrollBody } from '@components/common/Screen';
import { SectionHead } from '@components/common/SectionHead';
import { feastsOn, nameDaysOn } from '@domain/calendar';
import { useFormat, useNow } from '@hooks/runtime';
import { addDays, dateOf } from '@utils/clock';

export const CalendarScreen = () => {
  const { t, language, longDate } = useFormat();
  const today = dateOf(useNow());
  const [chosen, setChosen] = useState<string | null>(null);
  const date = chosen ?? today;
  const feasts = feastsOn(date);
  return (
    <Screen title={t('calendar.title')}>
      <ScrollBody>
        <DayStepper
          label={longDate(date)}
          onPrevious={() => setChosen(addDays(date, -1))}
          onNext={() => setChosen(addDays(date, 1))}
        />
        <SectionHead title={t('calendar.nameDays')} />
        <AppText testID="calendar-names" size={18}>
          {nameDaysOn(date)}
        </AppText>
        <SectionHead title={t('calendar.feasts')} />
        {feasts.map((feast) => (
          <Card
            key={feast.lt}
            accessible
            testID={`feast-${feast.kind}`}
            $fill="tinted">
            <Caption tone={feast.kind === 'holiday' ? 'alert' : 'secondary'}>
              {t(`calendar.kinds.${feast.kind}`)}
            </Caption>
            <AppText weight="bold">{feast[language]}</AppText>
          </Card>
        ))}
        {feasts.length === 0 && (
          <AppText tone="secondary">{t('calendar.none')}</AppText>
        )}
        {date !== today && (
          <TextButton
            label={t('calendar.backToToday')}
            onPress={() => setChosen(null)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
};
