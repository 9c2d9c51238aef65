import type { UserPlace } from '@domain/places/userPlace';
import { useAppSelector } from '@hooks/store';
import { useWarnings } from '@hooks/useWarnings';
import { selectShownSeaWarning } from '@store/warnings/selectors';
import { SeaWarning } from './WarningBanner';
import { WarningStatus } from './WarningStatus';

const TEST_IDS = {
  clear: 'warnings-status',
  checking: 'warnings-status',
  unchecked: 'warnings-unchecked',
};

export const HomeWarningStatus = ({ userPlace }: { userPlace: UserPlace }) => {
  const warnings = useWarnings([userPlace]);
  const atSea = useAppSelector(selectShownSeaWarning) !== undefined;
  return (
    warnings.state !== 'uncovered' && (
      <>
        <WarningStatus of={warnings} testIDs={TEST_IDS} besideOthers={atSea} />
        <SeaWarning />
      </>
    )
  );
};
