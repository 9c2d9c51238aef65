import { styled } from 'styled-components/native';
import { RADIUS, SPACE, type Colour } from '@assets/theme';
import { LEVELS } from '@domain/model';
import type { UserPlace } from '@domain/places/userPlace';
import { severityOf, warningsOn } from '@domain/warnings/timeline';
import { userPlaceName } from '@domain/wording/places';
import { sentence } from '@domain/wording/spoken';
import { useToday } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useWarnings } from '@hooks/useWarnings';
import { addDays, dateParts } from '@utils/clock';
import { range } from '@utils/lists';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/layout';
import { SectionHead } from '../common/SectionHead';
import { Spoken } from '../common/Spoken';
import { Table } from '../common/Table';
import { BodyText, Caption, Footnote } from '../common/text';
import { inkOn, LevelDisc } from './WarningBadge';

const DAYS = 5;
// LHMT warns a day or two ahead, so its silence clears only today and tomorrow.
const DAYS_CLEARED = 2;
const MARK_SIZE = 24;

const DayCell = styled(Spoken)(({ theme }) => ({
  flex: 1,
  alignItems: 'center',
  gap: SPACE.xs,
  paddingVertical: SPACE.s,
  paddingHorizontal: SPACE.xs,
  borderRadius: RADIUS.card,
  backgroundColor: theme.colours.tinted,
}));
const Mark = styled(Stack)(({ theme }) => ({
  minHeight: (MARK_SIZE + 2) * theme.fontScale,
}));
const Scale = styled(Row)({ alignSelf: 'stretch' });
const Segment = styled.View<{ $fill?: Colour }>(
  ({ theme: { colours }, $fill }) => ({
    flex: 1,
    height: 8,
    borderWidth: 1,
    borderColor: $fill ? colours.secondary : colours.unknownCell,
    backgroundColor: $fill && colours[$fill],
  })
);

/** Each day's worst level as one to four segments, so never by colour alone. */
export const FiveDays = ({ userPlace }: { userPlace: UserPlace }) => {
  const format = useFormat();
  const { t } = format;
  const today = useToday();
  const { state, otherwise, timeline } = useWarnings(userPlace);
  if (state === 'uncovered') return null;

  const cell = (day: number) => {
    const date = addDays(today, day);
    const ifNear = otherwise === 'clear' ? 'dayClear' : 'dayUnknown';
    const quiet = day < DAYS_CLEARED ? ifNear : 'dayTooFar';
    const isClear = quiet === 'dayClear';
    const warnings = warningsOn(timeline, date);
    const level = warnings[0]?.level;
    const filled = level ? severityOf(level) + 2 : Number(isClear);
    return (
      <DayCell
        key={date}
        testID={`level-${date}`}
        says={sentence([
          format.longDate(date),
          t(level ? `levels.${level}` : `warnings.${quiet}`),
        ])}>
        <BodyText $weight="bold" $tone="title" $align="center">
          {`${format.weekday(date, 'weekdaysShort')}\n`}
          <Caption>{dateParts(date).day}</Caption>
        </BodyText>
        <Mark $centred>
          {level && (
            <LevelDisc $fill={level} $size={MARK_SIZE}>
              <Caption $tone={inkOn(level)} $weight="bold">
                {warnings.length}
              </Caption>
            </LevelDisc>
          )}
          {!level && isClear && (
            <Icon name="check" size={16} tone="secondary" />
          )}
          {!level && quiet === 'dayUnknown' && <Caption>?</Caption>}
        </Mark>
        <Scale $gap="hair">
          {range(LEVELS.length + 1).map((index) => (
            <Segment
              key={index}
              $fill={index < filled ? (level ?? 'allClear') : undefined}
            />
          ))}
        </Scale>
      </DayCell>
    );
  };
  return (
    <Stack testID="five-days">
      <SectionHead title={userPlaceName(userPlace, format)} />
      <Table>
        <Row $gap="xs">{range(DAYS).map(cell)}</Row>
      </Table>
      <Footnote>{t('warnings.reach')}</Footnote>
    </Stack>
  );
};
