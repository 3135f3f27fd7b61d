import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme/spacing.js';

/**
 * After `answer`, brings the correct option into view, and the chosen one too where both fit. Spread
 * `scrollProps` on the scroll view, give `recordListLayout` to the options' container, and give
 * `recordOptionLayout` to each option.
 */
export function useScrollToAnswer(answer, correctIndex) {
  const scrollRef = useRef(null);
  const geometry = useRef({ scrollY: 0, listY: 0, options: [] });
  // The feedback panel shortens the viewport after the answer, which repeats the effect below.
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const { scrollY, listY, options } = geometry.current;
    if (!answer || !options[correctIndex]) return;

    function getNearestOffset(offset, option) {
      const top = listY + option.y - spacing.sm;
      const bottom = listY + option.y + option.height + spacing.lg;
      return Math.min(top, Math.max(offset, bottom - viewportHeight));
    }

    const markedOptions = [options[answer.chosenIndex ?? correctIndex], options[correctIndex]];
    scrollRef.current.scrollTo({
      y: markedOptions.reduce(getNearestOffset, scrollY),
      animated: !isMotionReduced,
    });
  }, [answer, correctIndex, isMotionReduced, viewportHeight]);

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
