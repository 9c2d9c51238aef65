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
  return (
    <Row $gap="none">
      <IconButton
        testID={`previous-${unit}`}
        repeats
        icon="previous"
        label={t(LABELS[unit].previous)}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <Heading
        $align="center"
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={1.5}
        $flex="fill">
        {label}
      </Heading>
      <IconButton
        testID={`next-${unit}`}
        repeats
        icon="next"
        label={t(LABELS[unit].next)}
        disabled={!onNext}
        onPress={onNext}
      />
    </Row>
  );
};
