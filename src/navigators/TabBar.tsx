import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import { Icon } from '@components/common/Icon';
import { Footnote } from '@components/common/text';
import { Touchable } from '@components/common/Touchable';
import { inkOn } from '@components/warnings/WarningBadge';
import type { Level } from '@domain/model';
import { useAppSelector, useFormat } from '@hooks/store';
import { selectShownLevel } from '@store/warnings/selectors';

const TABS = {
  Weather: { id: 'home', icon: 'weather' },
  Warnings: { id: 'warnings', icon: 'warning' },
  Maps: { id: 'maps', icon: 'map' },
  More: { id: 'more', icon: 'menu' },
} as const satisfies Record<keyof Routes['Tabs'], unknown>;

const Bar = styled.View<{ $inset: number }>(
  ({ theme: { colours }, $inset }) => ({
    flexDirection: 'row',
    paddingBottom: $inset,
    backgroundColor: colours.bar,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
  })
);
const Button = styled(Touchable)(
  ({ theme: { colours }, 'aria-selected': selected }) => ({
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderTopWidth: 3,
    borderTopColor: selected ? colours.accent : colours.bar,
  })
);
const Lozenge = styled.View<{ $level?: Level }>(({ theme, $level }) => ({
  paddingHorizontal: SPACE.m,
  paddingVertical: SPACE.xs,
  borderRadius: RADIUS.round,
  backgroundColor: $level && theme.colours[$level],
}));

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof typeof TABS;
  routeKey: string;
  selected: boolean;
}

const Tab = memo(({ name, routeKey, selected, navigation }: TabProps) => {
  const { t } = useFormat();
  const { id, icon } = TABS[name];
  const level = useAppSelector((state) =>
    name === 'Warnings' ? selectShownLevel(state) : undefined
  );
  const tone = selected ? 'accent' : 'idleTab';
  const onPress = () => {
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    if (!selected) navigation.navigate(name);
  };
  return (
    <Button
      testID={`tab-${id}`}
      role="tab"
      aria-selected={selected}
      aria-label={[t(`tabs.${id}`), level && t(`levels.${level}`)]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}>
      <Lozenge $level={level}>
        <Icon name={icon} tone={level ? inkOn(level) : tone} />
      </Lozenge>
      <Footnote
        $weight="medium"
        $tone={tone}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}>
        {t(`tabs.${id}`)}
      </Footnote>
    </Button>
  );
});

const isTab = (name: string): name is keyof typeof TABS => name in TABS;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => (
  <Bar role="tablist" $inset={insets.bottom}>
    {state.routes.map(
      ({ key, name }, index) =>
        isTab(name) && (
          <Tab
            key={key}
            name={name}
            routeKey={key}
            selected={index === state.index}
            navigation={navigation}
          />
        )
    )}
  </Bar>
);
