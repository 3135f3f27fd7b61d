import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { useIsForeground } from '../../context/appModel.js';

const ANIMATION = { type: 'timing', duration: 220 };
// Without looping, a window of 2 mounts the current page and one page on each side.
const RENDER_WINDOW_SIZE = 2;

// A mostly vertical drag fails the pan, so that the page scrolls.
function configurePanGesture(gesture) {
  gesture.activeOffsetX([-12, 12]).failOffsetY([-12, 12]);
  gesture.config.touchAction = 'pan-y';
}

/**
 * A controlled pager: it shows `pageIndex`, and calls `onSwipe(index)` only for the user's own swipes.
 * The carousel hides the other pages from screen readers.
 */
export function PageCarousel({ pageCount, pageIndex, renderPage, onSwipe }) {
  const carouselRef = useRef(null);
  // The carousel reports a swipe and a `scrollTo` alike, but starts the latter synchronously.
  const isCommandedRef = useRef(false);
  const isSwipingRef = useRef(false);
  const [initialIndex] = useState(pageIndex);
  const [settledIndex, setSettledIndex] = useState(pageIndex);
  const pageIndexes = useMemo(() => Array.from({ length: pageCount }, (_, index) => index), [pageCount]);
  const isForeground = useIsForeground();
  // With an explicit size the pages mount in the first render, without waiting for a layout event.
  const { width } = useWindowDimensions();

  // Runs again when an outdated animation settles, and on return from the background, where none runs.
  useEffect(() => {
    if (!isForeground || settledIndex === pageIndex) return;
    isCommandedRef.current = true;
    carouselRef.current.scrollTo({ index: pageIndex, animated: Math.abs(settledIndex - pageIndex) === 1 });
    isCommandedRef.current = false;
  }, [pageIndex, settledIndex, isForeground]);

  function handleScrollStart() {
    isSwipingRef.current = !isCommandedRef.current;
  }

  function handleSnap(index) {
    setSettledIndex(index);
    if (isSwipingRef.current) onSwipe(index);
  }

  return (
    <Carousel
      ref={carouselRef}
      itemSize={width}
      style={styles.fill}
      data={pageIndexes}
      defaultIndex={initialIndex}
      loop={false}
      animation={ANIMATION}
      renderWindowSize={RENDER_WINDOW_SIZE}
      onConfigurePanGesture={configurePanGesture}
      onScrollStart={handleScrollStart}
      onSnapToItem={handleSnap}
      renderItem={({ index }) => <View style={styles.fill}>{renderPage(index)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
