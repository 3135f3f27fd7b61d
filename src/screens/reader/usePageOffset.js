import { useCallback, useEffect, useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsForeground } from '../../context/appModel.js';

const TIMING = { duration: 220 };
// A released page is taken to travel on for this long, so that a short flick also turns it.
const MOMENTUM_SECONDS = 0.3;
const TURN_THRESHOLD_RATIO = 0.35;

function getSwipeDirection({ translationX, velocityX }, pageWidth) {
  'worklet';
  const projectedX = translationX + velocityX * MOMENTUM_SECONDS;
  const isReversed = Math.sign(projectedX) !== Math.sign(translationX);
  return isReversed || Math.abs(projectedX) < pageWidth * TURN_THRESHOLD_RATIO ? 0 : -Math.sign(projectedX);
}

/**
 * Drives the carousel's scroll offset from `pageIndex` and from swipes. The carousel's own snapping drops a
 * long drag that ends at rest, and its callbacks do not tell a swipe from a page turned by playback.
 */
export function usePageOffset({ pageCount, pageIndex, pageWidth, onSwipe }) {
  const offset = useSharedValue(-pageIndex * pageWidth);
  const targetIndex = useSharedValue(pageIndex);
  const swipeStartIndex = useSharedValue(pageIndex);
  const isForeground = useIsForeground();
  // The gesture is configured once, so it reaches the latest `onSwipe` through a ref.
  const onSwipeRef = useRef(onSwipe);
  const reportSwipe = useCallback((index) => onSwipeRef.current(index), []);

  useEffect(() => {
    onSwipeRef.current = onSwipe;
  });

  useEffect(() => {
    const targetOffset = -pageIndex * pageWidth;
    // Animations do not run in the background.
    const isAnimated = isForeground && Math.abs(offset.get() - targetOffset) < 2 * pageWidth;
    targetIndex.set(pageIndex);
    offset.set(isAnimated ? withTiming(targetOffset, TIMING) : targetOffset);
  }, [pageIndex, pageWidth, isForeground, offset, targetIndex]);

  const configurePanGesture = useCallback(
    (gesture) => {
      // A mostly vertical drag fails the pan, so that the page scrolls.
      gesture.activeOffsetX([-12, 12]).failOffsetY([-12, 12]);
      gesture.config.touchAction = 'pan-y';
      gesture.onStart(() => {
        'worklet';
        swipeStartIndex.set(targetIndex.get());
      });
      gesture.onEnd((event) => {
        'worklet';
        const index = swipeStartIndex.get() + getSwipeDirection(event, pageWidth);
        if (index !== swipeStartIndex.get() && index >= 0 && index < pageCount) {
          targetIndex.set(index);
          scheduleOnRN(reportSwipe, index);
        }
        offset.set(withTiming(-targetIndex.get() * pageWidth, TIMING));
      });
    },
    [pageCount, pageWidth, offset, targetIndex, swipeStartIndex, reportSwipe],
  );

  return { offset, configurePanGesture };
}
