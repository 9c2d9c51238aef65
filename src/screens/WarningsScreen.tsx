import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { RefreshControl } from 'react-native';
import { Guard } from '@components/common/Guard';
import { Stack } from '@components/common/layout';
import { Notice } from '@components/common/Notice';
import { Screen, ScrollBody } from '@components/common/Screen';
import { SectionHead } from '@components/common/SectionHead';
import { FiveDays } from '@components/warnings/FiveDays';
import { LevelKey } from '@components/warnings/LevelKey';
import { NotifyToggle } from '@components/warnings/NotifyToggle';
import { WarningCard } from '@components/warnings/WarningCard';
import { WarningStatus } from '@components/warnings/WarningStatus';
import { SECTIONS, warningSections } from '@domain/warnings/sections';
import { useAfterFirstFrame } from '@hooks/firstFrame';
import { useAppSelector, useFormat } from '@hooks/store';
import { usePullToRefresh } from '@hooks/usePullToRefresh';
import { useWarningClock, useWarnings } from '@hooks/useWarnings';
import { selectUserPlaces } from '@store/places/selectors';
import { selectAlerts } from '@store/warnings/selectors';
import { withShownPlace } from './withShownPlace';

const FIRST_CARDS = 2;
const TEST_IDS = {
  clear: 'no-warnings',
  checking: 'warnings-checking',
  unchecked: 'warnings-failure',
};

/** First while it is off, and until the screen is left: it must not jump from under a thumb. */
const useToggleFirst = () => {
  const on = useAppSelector((state) => state.settings.notifyWarnings);
  const focused = useIsFocused();
  const [first, setFirst] = useState(!on);
  if (!focused && first === on) setFirst(!on);
  return first;
};

export const WarningsScreen = withShownPlace(({ userPlace }) => {
  const { t } = useFormat();
  const now = useWarningClock();
  const userPlaces = useAppSelector(selectUserPlaces);
  const alerts = useAppSelector(selectAlerts);
  const warnings = useWarnings(userPlaces);
  const pull = usePullToRefresh(warnings.feed.refresh);
  const toggleFirst = useToggleFirst();
  const sections = useMemo(
    () => warningSections(alerts, userPlaces, now),
    [alerts, userPlaces, now]
  );
  const filled = SECTIONS.filter((name) => sections[name].length > 0);
  const isDrawn = useAfterFirstFrame();
  const drawn = filled
    .flatMap((name) => sections[name])
    .slice(0, isDrawn ? Infinity : FIRST_CARDS);
  const toggle = <NotifyToggle testID="notify-toggle" />;
  return (
    <Screen root title={t('tabs.warnings')} updatedAt={warnings.feed.fetchedAt}>
      <ScrollBody
        testID="warnings"
        refreshControl={<RefreshControl {...pull} />}>
        {toggleFirst && toggle}
        <FiveDays userPlace={userPlace} />
        <WarningStatus
          of={warnings}
          testIDs={TEST_IDS}
          besideOthers={filled.length > 0}
        />
        {warnings.state === 'uncovered' && <Notice text={t('home.abroad')} />}
        {filled.map((name) => (
          <Stack key={name} testID={`warnings-${name}`} $gap="m">
            <SectionHead title={t(`warnings.${name}`)} />
            {sections[name]
              .filter((each) => drawn.includes(each))
              .map((warning) => (
                <Guard key={warning.id}>
                  <WarningCard warning={warning} now={now} />
                </Guard>
              ))}
          </Stack>
        ))}
        {(isDrawn || drawn.length < FIRST_CARDS) && <LevelKey />}
        {!toggleFirst && toggle}
      </ScrollBody>
    </Screen>
  );
});
