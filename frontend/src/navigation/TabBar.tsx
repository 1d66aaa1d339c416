import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { createElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeLabelContext } from '../components/common/CountBadge';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import type { TabDefinition } from '../features/types';
import { usePalette } from '../styles/theme';
import { APP_BAR_FONT_SCALE, radius, spacing } from '../styles/tokens';

interface TabButtonProps {
  tab: TabDefinition;
  isActive: boolean;
  onPress(): void;
}

function TabButton({ tab, isActive, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [badgeLabel, setBadgeLabel] = useState<string>();
  const color = isActive ? 'info' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={t(tab.labelKey)}
      accessibilityValue={{ text: badgeLabel }}
      style={styles.tab}
      onPress={onPress}
    >
      <View style={[styles.pill, isActive && { backgroundColor: palette.tones.info.fill }]}>
        <Icon name={isActive ? tab.activeIcon : tab.icon} color={color} />
        <BadgeLabelContext value={setBadgeLabel}>
          {tab.getBadge && createElement(tab.getBadge())}
        </BadgeLabelContext>
      </View>
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={APP_BAR_FONT_SCALE}
      >
        {t(tab.labelKey)}
      </Text>
    </Touchable>
  );
}

interface TabBarProps extends BottomTabBarProps {
  tabs: TabDefinition[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps) {
  const palette = usePalette();
  const setHeight = useContext(BottomTabBarHeightCallbackContext);
  const colors = { backgroundColor: palette.surface, borderTopColor: palette.divider };
  return (
    <View
      role="tablist"
      style={[styles.bar, colors, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => setHeight?.(nativeEvent.layout.height)}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={state.index === index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    // A long label takes width from the other tabs.
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
  },
  pill: {
    width: 60,
    height: 32,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
