import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { fixed } from '@assets/theme';
import { AppText } from '@components/common/AppText';
import { Icon } from '@components/common/Icon';
import { Touchable } from '@components/common/Touchable';
import { bannerWarnings } from '@domain/warnings/status';
import { useAppSelector, useText } from '@hooks/runtime';
import { selectShownWatch } from '@store/places/selectors';
import { selectResource } from '@store/resources/selectors';
import type { RootState } from '@store/state';

const TABS = [
  { id: 'home', icon: 'weather' },
  { id: 'warnings', icon: 'warning' },
  { id: 'maps', icon: 'map' },
  { id: 'more', icon: 'menu' },
] as const;

const selectWorstLevel = (state: RootState) => {
  const watch = selectShownWatch(state);
  const warnings =
    selectResource(state, 'warnings', null).value?.warnings ?? [];
  return watch && bannerWarnings(warnings, watch, state.device.now)[0]?.level;
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const t = useText();
  const { colours } = useTheme();
  const level = useAppSelector(selectWorstLevel);
  const frame = {
    paddingBottom: insets.bottom,
    backgroundColor: colours.bar,
    borderTopColor: colours.hairline,
  };
  return (
    <View role="tablist" style={[styles.bar, frame]}>
      {TABS.map(({ id, icon }, index) => {
        const route = state.routes[index];
        const selected = index === state.index;
        const tone = selected ? 'accent' : 'idleTab';
        const alarm = id === 'warnings' && level;
        const onPress = () => {
          if (!route) return;
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!selected) navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={id}
            testID={`tab-${id}`}
            role="tab"
            aria-selected={selected}
            aria-label={[t(`tabs.${id}`), alarm && t(`levels.${alarm}`)]
              .filter(Boolean)
              .join(', ')}
            onPress={onPress}
            style={[
              styles.tab,
              { borderTopColor: selected ? colours.accent : colours.bar },
            ]}>
            <View
              style={[
                styles.icon,
                alarm && { backgroundColor: fixed.level[alarm] },
              ]}>
              <Icon
                name={icon}
                tone={tone}
                color={alarm ? fixed.onLevel[alarm] : undefined}
              />
            </View>
            <AppText
              size={13}
              weight="medium"
              tone={tone}
              maxScale={1.1}
              numberOfLines={1}>
              {t(`tabs.${id}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 4, borderTopWidth: 3 },
  icon: { paddingHorizontal: 12, paddingVertical: 3, borderRadius: 16 },
});
