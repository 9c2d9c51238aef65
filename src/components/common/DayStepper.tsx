import { useText } from '@hooks/runtime';
import { Heading } from './AppText';
import { IconButton } from './buttons';
import { layout, Row } from './layout';

interface Props {
  label: string;
  onPrevious?: () => void;
  onNext?: () => void;
}

export const DayStepper = ({ label, onPrevious, onNext }: Props) => {
  const t = useText();
  return (
    <Row $gap={0}>
      <IconButton
        testID="previous-day"
        icon="previous"
        label={t('common.previousDay')}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <Heading
        align="center"
        aria-live="polite"
        maxScale={1.5}
        style={layout.fill}>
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
