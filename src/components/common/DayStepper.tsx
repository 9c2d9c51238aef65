import { useFormat } from '@hooks/store';
import { IconButton } from './buttons';
import { Row } from './layout';
import { Heading } from './text';

interface Props {
  label: string;
  onPrevious?: () => void;
  onNext?: () => void;
}

export const DayStepper = ({ label, onPrevious, onNext }: Props) => {
  const { t } = useFormat();
  return (
    <Row $gap="none">
      <IconButton
        testID="previous-day"
        icon="previous"
        label={t('common.previousDay')}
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
        testID="next-day"
        icon="next"
        label={t('common.nextDay')}
        disabled={!onNext}
        onPress={onNext}
      />
    </Row>
  );
};
