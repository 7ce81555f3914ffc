import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboard } from '../components/AboveKeyboard';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { makeStyles, radius, space, TOUCH_TARGET, useLayout, usePalette } from '../theme';
import { goTo } from './goTo';

const tabs = [
  { name: 'Apps', icon: 'grid' },
  { name: 'Settings', icon: 'settings' },
] as const;

export type TabName = (typeof tabs)[number]['name'];

export function TabBar({ activeTab }: { activeTab: TabName }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { short } = useLayout();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, short ? space.xs : space.sm);
  // The search results need the room more.
  if (useKeyboard().isOpen) return null;
  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={[styles.bar, short && styles.shortBar, { paddingBottom }]}
    >
      {tabs.map(({ name, icon }) => {
        const active = name === activeTab;
        const color = active ? palette.onAccent : palette.muted;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={active}
            onPress={() => goTo({ name })}
            style={[styles.tab, short && styles.shortTab, active && styles.active]}
          >
            <Icon name={icon} size={20} color={color} />
            <Text variant="caption" style={[styles.label, { color }]}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.page,
  },
  shortBar: { paddingTop: space.xs },
  tab: {
    minWidth: 104,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  shortTab: { flexDirection: 'row', gap: space.sm },
  active: { backgroundColor: palette.accent },
  label: { fontWeight: '600' },
}));
