import { useNavigation } from '@react-navigation/native';
import { styled } from 'styled-components/native';
import { RADIUS } from '@assets/theme';
import { isActive, isImminent, type Warning } from '@domain/warnings/timeline';
import { nextTurn, warningGist } from '@domain/wording/warnings';
import { useAppSelector, useFormat } from '@hooks/store';
import { useWarningClock } from '@hooks/useWarnings';
import { selectShownSeaWarning } from '@store/warnings/selectors';
import { sortBy } from '@utils/lists';
import { Touchable } from '../common/Touchable';
import { LevelBand } from './LevelBand';
import { WarningLine } from './WarningLine';

export const Banner = styled(Touchable)(({ theme }) => ({
  gap: 1,
  overflow: 'hidden',
  borderRadius: RADIUS.card,
  backgroundColor: theme.colours.card,
}));

export const useOpenWarnings = () => {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Warnings' });
};

export const isUrgent = (warning: Warning, now: number) =>
  warning.level !== 'yellow' && isActive(warning, now);

/** Every warning of the place. Those more than a day off are quieter. */
export const WarningBanner = ({ timeline }: { timeline: Warning[] }) => {
  const format = useFormat();
  const now = useWarningClock();
  const open = useOpenWarnings();
  if (timeline.length === 0) return null;
  const rank = (warning: Warning) =>
    -Number(isUrgent(warning, now)) - Number(isImminent(warning, now));
  return (
    <Banner testID="warning-banner" onPress={open}>
      {sortBy(timeline, rank).map((warning) =>
        isImminent(warning, now) ? (
          <LevelBand
            key={warning.id}
            leadsOn
            warning={warning}
            when={nextTurn(warning, format, now)}
            gist={warningGist(warning, format, now)}
          />
        ) : (
          <WarningLine key={warning.id} warning={warning} />
        )
      )}
    </Banner>
  );
};

export const SeaWarning = () => {
  const { t } = useFormat();
  const warning = useAppSelector(selectShownSeaWarning);
  const open = useOpenWarnings();
  return (
    warning && (
      <Banner testID="sea-warning" onPress={open}>
        <WarningLine warning={warning} where={t('warnings.sea')} />
      </Banner>
    )
  );
};
