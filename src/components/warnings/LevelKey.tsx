import { Trans } from 'react-i18next';
import { i18n } from '@i18n/index';
import { LEVELS } from '@domain/model';
import { useFormat } from '@hooks/store';
import { Fill, Row, Stack } from '../common/layout';
import { SectionHead } from '../common/SectionHead';
import { BodyText, Caption, Span } from '../common/text';
import { WarningBadge } from './WarningBadge';

// LHMT's own name for each level.
const MARKS = { term: <Span $weight="bold" /> };

export const LevelKey = () => {
  const { t, language } = useFormat();
  return (
    <Stack testID="level-key" $gap="m">
      <SectionHead title={t('warnings.colours')} />
      {LEVELS.map((level) => (
        <Row key={level} accessible $gap="m">
          <WarningBadge level={level} size={28} />
          <Fill>
            <BodyText $weight="medium">{t(`levels.${level}`)}</BodyText>
            <Caption>
              <Trans
                i18n={i18n}
                t={i18n.getFixedT(language)}
                i18nKey={`levels.meanings.${level}`}
                components={MARKS}
              />
            </Caption>
          </Fill>
        </Row>
      ))}
    </Stack>
  );
};
