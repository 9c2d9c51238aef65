import { useState } from 'react';
import { BodyText, Caption } from '@components/common/text';
import { TextButton } from '@components/common/buttons';
import { DayStepper } from '@components/common/DayStepper';
import { Card, Hairline, Stack } from '@components/common/layout';
import { Screen, ScrollBody } from '@components/common/Screen';
import { SectionHead } from '@components/common/SectionHead';
import { addMonths, feastsOn, nameDaysOn } from '@domain/calendar';
import { monthOfYear } from '@domain/wording/calendar';
import { useToday } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { addDays } from '@utils/clock';

export const CalendarScreen = () => {
  const format = useFormat();
  const { t, language, longDate } = format;
  const today = useToday();
  // Months count from the last day stepped to, so a short one does not move it.
  const [{ from = today, months = 0 }, setChosen] = useState<{
    from?: string;
    months?: number;
  }>({});
  const date = addMonths(from, months);
  const feasts = feastsOn(date);
  return (
    <Screen title={t('calendar.title')}>
      <ScrollBody>
        <Stack $gap="none">
          <DayStepper
            unit="month"
            label={monthOfYear(date, format)}
            onPrevious={() => setChosen({ from, months: months - 1 })}
            onNext={() => setChosen({ from, months: months + 1 })}
          />
          <Hairline />
          <DayStepper
            label={longDate(date)}
            onPrevious={() => setChosen({ from: addDays(date, -1) })}
            onNext={() => setChosen({ from: addDays(date, 1) })}
          />
        </Stack>
        <SectionHead title={t('calendar.nameDays')} />
        <BodyText testID="calendar-names">{nameDaysOn(date)}</BodyText>
        <SectionHead title={t('calendar.feasts')} />
        {feasts.map((feast) => (
          <Card
            key={feast.lt}
            accessible
            testID={`feast-${feast.kind}`}
            $fill="tinted">
            <Caption $tone={feast.kind === 'holiday' ? 'alert' : 'secondary'}>
              {t(`calendar.kinds.${feast.kind}`)}
            </Caption>
            <BodyText $weight="bold">{feast[language]}</BodyText>
          </Card>
        ))}
        {feasts.length === 0 && (
          <BodyText $tone="secondary">{t('calendar.none')}</BodyText>
        )}
        {date !== today && (
          <TextButton
            label={t('calendar.backToToday')}
            onPress={() => setChosen({})}
          />
        )}
      </ScrollBody>
    </Screen>
  );
};
