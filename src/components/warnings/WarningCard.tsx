import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Warning } from '@domain/model';
import { watchesUnder, type Watch } from '@domain/warnings/areas';
import { statusOf } from '@domain/warnings/status';
import { inLanguage } from '@domain/wording/language';
import { watchName } from '@domain/wording/warnings';
import { useFormat, useNow } from '@hooks/runtime';
import { unique } from '@utils/lists';
import { AppText, Caption } from '../common/AppText';
import { Stack } from '../common/layout';
import { LevelBand } from './LevelBand';

export const WarningCard = memo(
  ({ warning, watches }: { warning: Warning; watches: Watch[] }) => {
    const format = useFormat();
    const { t, language } = format;
    const now = useNow();
    const fill = { backgroundColor: useTheme().colours.card };
    const places = watchesUnder(warning, watches).map((watch) =>
      watchName(watch, format)
    );
    const parts = warning.parts
      .map((part) => ({
        ...part,
        text: inLanguage(part.description, language),
      }))
      .filter((part) => part.text !== '' && statusOf(part, now) !== 'expired');
    const instructions = unique(
      warning.parts.map(({ instruction }) => inLanguage(instruction, language))
    ).filter(Boolean);
    const headline = inLanguage(warning.headline, language);
    const isActive = statusOf(warning, now) === 'active';

    return (
      <View testID="warning" style={[styles.card, fill]}>
        <LevelBand
          warning={warning}
          when={t(isActive ? 'warnings.active' : 'warnings.upcoming')}
        />
        <Stack style={styles.body}>
          <Stack $gap={2}>
            <AppText weight="bold">{format.period(warning, now)}</AppText>
            <Caption>
              {warning.areas.map(({ name }) => name).join(', ')}
            </Caption>
            {places.length > 0 && (
              <Caption tone="title" weight="medium">
                {t('warnings.yourPlaces', { places: places.join(', ') })}
              </Caption>
            )}
          </Stack>
          {parts.map((part, index) => (
            <Stack key={index} $gap={0}>
              {warning.parts.length > 1 && (
                <Caption weight="medium">{format.period(part, now)}</Caption>
              )}
              <AppText>{part.text}</AppText>
            </Stack>
          ))}
          {parts.length === 0 && headline !== '' && (
            <AppText>{headline}</AppText>
          )}
          {instructions.map((text) => (
            <AppText key={text} tone="secondary">
              {text}
            </AppText>
          ))}
        </Stack>
      </View>
    );
  }
);

const styles = StyleSheet.create({
  card: { borderRadius: 10, overflow: 'hidden' },
  body: { padding: 12 },
});
