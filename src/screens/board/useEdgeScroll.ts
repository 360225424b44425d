import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { computeEdgeScrollOffset, type BoardLayout, type Pointer } from './boardLayout';

/** Tracks the board's scroll offset and, while `isActive`, scrolls when `pointer` nears an edge. */
export function useEdgeScroll(
  layout: BoardLayout,
  pointer: SharedValue<Pointer>,
  isActive: boolean,
) {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.x));

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const offset = computeEdgeScrollOffset(layout, scrollOffset.get(), pointer.get(), elapsedMs);
    if (offset === scrollOffset.get()) return;
    scrollOffset.set(offset);
    scrollTo(scrollViewRef, offset, 0, false);
  }, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

  return { scrollViewRef, scrollOffset, handleScroll };
}
