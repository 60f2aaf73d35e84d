import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

import { TABS } from './tabs';

const BAR_HEIGHT = 62;
const BUBBLE_SIZE = 44;
const BUBBLE_RISE = 16;
const SPRING = { damping: 20, stiffness: 220, mass: 0.8 };

/** The top edge of a strip `2 × centerX` wide, with the notch in its middle. */
function buildNotchedEdge(centerX: number): string {
  return `M0 0.5 H${centerX - 46} c22 0 16 34 46 34 s24 -34 46 -34 H${2 * centerX}`;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const height = BAR_HEIGHT + insets.bottom;
  const activeTab = TABS[state.index] ?? TABS[0];
  const notchedEdge = buildNotchedEdge(width);

  const { index } = state;
  const tabWidth = width / TABS.length;
  const animatedIndex = useDerivedValue(() => withSpring(index, SPRING));

  // The notch and the bubble slide together on a strip twice as wide as the screen.
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (animatedIndex.get() + 0.5) * tabWidth - width }],
  }));

  return (
    <View style={{ height }}>
      <View style={styles.stripClip}>
        <Animated.View style={[{ width: 2 * width, paddingTop: BUBBLE_RISE }, stripStyle]}>
          <Svg aria-hidden width={2 * width} height={height}>
            <Path d={`${notchedEdge} V${height} H0 Z`} fill={colors.card} />
            <Path d={notchedEdge} stroke={colors.border} fill="none" />
          </Svg>
          <View
            className="absolute top-0 items-center justify-center rounded-full bg-accent"
            style={[styles.bubble, { left: width - BUBBLE_SIZE / 2 }]}
          >
            <Icon name={activeTab.activeIcon} color="onAccent" />
          </View>
        </Animated.View>
      </View>
      <View role="tablist" className="flex-row" style={{ height: BAR_HEIGHT }}>
        {TABS.map((tab) => {
          const isActive = tab === activeTab;
          return (
            <Pressable
              key={tab.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(tab.routeName)}
              className="flex-1 items-center justify-end gap-1 pb-2 active:opacity-60"
            >
              {!isActive && <Icon name={tab.icon} size={24} color="muted" />}
              <Text
                variant="caption"
                isBold={isActive}
                color={isActive ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {t(`common.tabs.${tab.key}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stripClip: {
    position: 'absolute',
    top: -BUBBLE_RISE,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bubble: { width: BUBBLE_SIZE, height: BUBBLE_SIZE, boxShadow: '0 4px 8px rgba(0, 0, 0, 0.18)' },
});
