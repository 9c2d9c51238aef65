import { memo } from 'react';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import type { ListedWarning } from '@domain/warnings/sections';
import { isActive } from '@domain/warnings/timeline';
import { userPlaceName } from '@domain/wording/places';
import {
  warningDetails,
  warningHours,
  warningLabel,
} from '@domain/wording/warnings';
import { useFormat } from '@hooks/store';
import { Stack } from '../common/layout';
import { BodyText, Caption } from '../common/text';
import { LevelBand } from './LevelBand';

const Frame = styled.View(({ theme }) => ({
  overflow: 'hidden',
  borderRadius: RADIUS.card,
  backgroundColor: theme.colours.card,
}));

const Content = styled(Stack)({ padding: SPACE.m });

export const WarningCard = memo(
  ({ warning, now }: { warning: ListedWarning; now: number }) => {
    const format = useFormat();
    const { t } = format;
    const places = warning.userPlaces.map((userPlace) =>
      userPlaceName(userPlace, format)
    );
    const { areas, parts, instructions } = warningDetails(warning, format, now);
    const status = [
      t(isActive(warning, now) ? 'warnings.active' : 'warnings.upcoming'),
      places[0] && t('warnings.yourPlaces', { places: places.join(', ') }),
    ];
    return (
      <Frame
        testID="warning"
        role="group"
        aria-label={warningLabel(warning, format)}>
        <LevelBand
          warning={warning}
          when={warningHours(warning, format, now)}
        />
        <Content>
          {parts.map(({ label, text }) => (
            <Stack key={label + text} $gap="none">
              {label !== '' && <Caption $weight="medium">{label}</Caption>}
              {text !== '' && <BodyText>{text}</BodyText>}
            </Stack>
          ))}
          <Stack $gap="hair">
            <Caption $tone="title" $weight="medium">
              {status.filter(Boolean).join(' · ')}
            </Caption>
            {areas && <Caption>{areas}</Caption>}
          </Stack>
          {instructions.length > 0 && (
            <Stack $gap="none">
              <BodyText $weight="bold">{t('warnings.whatToDo')}</BodyText>
              {instructions.map((text) => (
                <BodyText key={text}>{text}</BodyText>
              ))}
            </Stack>
          )}
        </Content>
      </Frame>
    );
  }
);
