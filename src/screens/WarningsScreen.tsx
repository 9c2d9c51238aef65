import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { RefreshControl } from 'react-native';
import { Guard } from '@components/common/Guard';
import { Stack } from '@components/common/layout';
import { Notice } from '@components/common/Notice';
import { Screen, ScrollBody } from '@components/common/Screen';
import { SectionHead } from '@components/common/SectionHead';
import { TextUpTo } from '@components/common/TextUpTo';
import { FiveDays } from '@components/warnings/FiveDays';
import { LevelKey } from '@components/warnings/LevelKey';
import { NotifyNote, NotifyToggle } from '@components/warnings/NotifyToggle';
import { WarningCard } from '@components/warnings/WarningCard';
import { WarningStatus } from '@components/warnings/WarningStatus';
import { warningSections } from '@domain/warnings/sections';
import { useAfterFirstFrame } from '@hooks/firstFrame';
import { useAppSelector, useFormat } from '@hooks/store';
import { usePullToRefresh } from '@hooks/usePullToRefresh';
import { useResource } from '@hooks/useResource';
import { useScrollReset } from '@hooks/useScrollReset';
import { useVerdict, useWarningClock } from '@hooks/useWarnings';
import { selectUserPlaces } from '@store/places/selectors';
import { selectAlerts } from '@store/warnings/selectors';
import { sortBy } from '@utils/lists';
import { withShownPlace } from './withShownPlace';

const NEAR = ['unplaced', 'mine', 'sea'] as const;
const TEST_IDS = {
  clear: 'no-warnings',
  checking: 'warnings-checking',
  unchecked: 'warnings-failure',
};

export const WarningsScreen = withShownPlace(({ userPlace }) => {
  const { t } = useFormat();
  const now = useWarningClock();
  const { params } = useRoute<RouteProp<Routes['Tabs'], 'Warnings'>>();
  const scroller = useScrollReset(params);
  const places = useAppSelector(selectUserPlaces);
  const alerts = useAppSelector(selectAlerts);
  const verdict = useVerdict(places);
  const feed = useResource('warnings', null);
  const pull = usePullToRefresh(feed.refresh);
  const isDrawn = useAfterFirstFrame();
  const sections = useMemo(
    () => warningSections(alerts, places, now),
    [alerts, places, now]
  );

  const isTapped = ({ id }: { id: string }) => id === params?.first;
  const section = (name: keyof typeof sections, index?: number) => (
    <Stack key={name} testID={`warnings-${name}`} $gap="m">
      {(name !== 'mine' || index !== 0) && (
        <SectionHead title={t(`warnings.${name}`)} />
      )}
      {sortBy(sections[name], (each) => -Number(isTapped(each))).map(
        (warning) => (
          <Guard key={warning.id}>
            <WarningCard warning={warning} now={now} />
          </Guard>
        )
      )}
    </Stack>
  );
  // A tapped warning leads, for a screen reader as well as for the eye.
  const near = sortBy(
    NEAR.filter((name) => sections[name].length > 0),
    (name) => -Number(sections[name].some(isTapped))
  );
  const hasFar = sections.elsewhere.length > 0;
  return (
    <Screen root title={t('tabs.warnings')} updatedAt={feed.fetchedAt}>
      <ScrollBody
        ref={scroller}
        testID="warnings"
        refreshControl={<RefreshControl {...pull} />}>
        <Stack>
          <TextUpTo scale={1.3}>
            <NotifyToggle testID="notify-toggle" />
            <WarningStatus
              of={verdict}
              testIDs={TEST_IDS}
              besideOthers={hasFar || near.length > 0}
            />
          </TextUpTo>
          {verdict.state === 'uncovered' && <Notice text={t('home.abroad')} />}
          {near.map(section)}
        </Stack>
        <FiveDays userPlace={userPlace} />
        {isDrawn && (
          <>
            {hasFar && section('elsewhere')}
            <LevelKey />
            <NotifyNote />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
});
