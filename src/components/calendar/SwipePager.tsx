import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useSwipePager } from './useSwipePager';

interface PageProps {
  index: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({ index, position, isCurrent, children }: PageProps) {
  const { width } = useWindowDimensions();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[isCurrent ? styles.currentPage : StyleSheet.absoluteFill, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SwipePagerProps {
  /** Names the swipe gesture. */
  testID: string;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
  className?: string;
}

/** An endless horizontal pager as wide as the window. The current page sets its height. */
export function SwipePager({
  testID,
  pageIndex,
  onPageChange,
  renderPage,
  className = '',
}: SwipePagerProps) {
  const { position, hasAdjacentPages, gesture } = useSwipePager(pageIndex, onPageChange);
  const indexes = hasAdjacentPages ? [pageIndex - 1, pageIndex, pageIndex + 1] : [pageIndex];
  return (
    <GestureDetector gesture={gesture.withTestId(testID)} touchAction="pan-y">
      <View collapsable={false} className={`overflow-hidden ${className}`}>
        {indexes.map((index) => (
          <Page key={index} index={index} position={position} isCurrent={index === pageIndex}>
            {renderPage(index)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ currentPage: { flexGrow: 1, flexShrink: 1 } });
