import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme/spacing.js';

/**
 * Keeps option `targetIndex` in view, or does nothing while that is null. Spread `scrollProps` on the
 * scroll view, and give `recordListLayout` to the options' container and `recordOptionLayout` to each option.
 */
export function useScrollToOption(targetIndex) {
  const scrollRef = useRef(null);
  const geometry = useRef({ scrollY: 0, listY: 0, options: [] });
  // The feedback panel shortens the viewport after the answer, which repeats the effect below.
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const { scrollY, listY, options } = geometry.current;
    const option = options[targetIndex];
    if (!option) return;
    const top = listY + option.y - spacing.sm;
    const bottom = listY + option.y + option.height + spacing.lg;
    const y = Math.min(top, Math.max(scrollY, bottom - viewportHeight));
    scrollRef.current.scrollTo({ y, animated: !isMotionReduced });
  }, [isMotionReduced, targetIndex, viewportHeight]);

  return {
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 32,
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onScroll({ nativeEvent }) {
        geometry.current.scrollY = nativeEvent.contentOffset.y;
      },
    },
    recordListLayout({ nativeEvent }) {
      geometry.current.listY = nativeEvent.layout.y;
    },
    recordOptionLayout(index, { nativeEvent }) {
      geometry.current.options[index] = nativeEvent.layout;
    },
  };
}
