import { useFormat } from '@hooks/store';
import { IconButton } from './buttons';
import { Row } from './layout';
import { Heading } from './text';

interface Props {
  label: string;
  unit?: 'day' | 'month';
  onPrevious?: () => void;
  onNext?: () => void;
}

const LABELS = {
  day: { previous: 'common.previousDay', next: 'common.nextDay' },
  month: { previous: 'common.previousMonth', next: 'common.nextMonth' },
} as const;

export const DayStepper = ({
  label,
  unit = 'day',
  onPrevious,
  onNext,
}: Props) => {
  const { t } = useFormat();
  const button = (way: 'previous' | 'next', onPress?: () => void) => (
    <IconButton
      testID={`${way}-${unit}`}
      repeats
      icon={way}
      label={t(LABELS[unit][way])}
      disabled={!onPress}
      onPress={onPress}
    />
  );
  return (
    <Row $gap="none">
      {button('previous', onPrevious)}
      <Heading
        $align="center"
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={1.5}
        $flex="fill">
        {label}
      </Heading>
      {button('next', onNext)}
    </Row>
  );
};
