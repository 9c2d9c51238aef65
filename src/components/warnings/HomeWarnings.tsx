import { MAX_SKY_FONT_SCALE } from '@assets/theme';
import { stormsOf, type Storm } from '@domain/warnings/storms';
import type { Verdict } from '@domain/warnings/verdict';
import { useAppSelector, useFormat } from '@hooks/store';
import { useWarningClock } from '@hooks/useWarnings';
import { selectShownSeaWarning } from '@store/warnings/selectors';
import { Guard } from '../common/Guard';
import { TextUpTo } from '../common/TextUpTo';
import { WarningBanner } from './WarningBanner';
import { WarningStatus } from './WarningStatus';

const TEST_IDS = {
  clear: 'warnings-status',
  checking: 'warnings-status',
  unchecked: 'warnings-unchecked',
};

/** Beside an urgent storm the others are quiet, to leave room for the weather. */
export const HomeBanner = ({ storms }: { storms: Storm[] }) => (
  <Guard>
    <TextUpTo scale={MAX_SKY_FONT_SCALE}>
      <WarningBanner
        testID="warning-banner"
        storms={storms}
        isLoud={(storm) => (storms[0]?.urgent ? storm.urgent : storm.imminent)}
      />
    </TextUpTo>
  </Guard>
);

export const HomeWarningStatus = ({ verdict }: { verdict: Verdict }) => {
  const { t } = useFormat();
  const now = useWarningClock();
  const atSea = useAppSelector(selectShownSeaWarning);
  return (
    <>
      <WarningStatus of={verdict} testIDs={TEST_IDS} besideOthers={!!atSea} />
      {atSea && (
        <WarningBanner
          testID="sea-warning"
          storms={stormsOf([atSea], now)}
          isLoud={() => false}
          where={t('warnings.sea')}
        />
      )}
    </>
  );
};
