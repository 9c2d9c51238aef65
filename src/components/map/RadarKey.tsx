import { styled } from 'styled-components/native';
import { RADAR_COLOURS } from '@assets/theme';
import { useFormat } from '@hooks/store';
import { Row } from '../common/layout';
import { Spoken } from '../common/Spoken';
import { Footnote } from '../common/text';

const Swatch = styled.View<{ $colour?: string }>(({ theme, $colour }) => ({
  width: 10,
  height: 10,
  backgroundColor: $colour ?? theme.colours.mapBeyondRadar,
}));
const Entries = styled(Row)({ rowGap: 0 });

export const RadarKey = () => {
  const { t } = useFormat();
  return (
    <Spoken testID="radar-key" says={t('maps.key.spoken')}>
      <Entries $wrap $spread>
        <Row $gap="xs" $wrap $flex="shrink">
          <Footnote>{t('maps.key.light')}</Footnote>
          <Row $gap="none">
            {RADAR_COLOURS.map((colour) => (
              <Swatch key={colour} $colour={colour} />
            ))}
          </Row>
          <Footnote>{t('maps.key.heavy')}</Footnote>
        </Row>
        <Row $gap="xs">
          <Swatch />
          <Footnote>{t('maps.key.beyondRange')}</Footnote>
        </Row>
      </Entries>
    </Spoken>
  );
};
