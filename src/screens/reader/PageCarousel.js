import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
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

/** A controlled pager: it shows `pageIndex`, and calls `onSwipe(index)` only for the user's own swipes. */
export function PageCarousel({ pageCount, pageIndex, renderPage, onSwipe }) {
  const carouselRef = useRef(null);
  const isSwipingRef = useRef(false);
  const [initialIndex] = useState(pageIndex);
  const pageIndexes = useMemo(() => Array.from({ length: pageCount }, (_, index) => index), [pageCount]);
  const isForeground = useIsForeground();
  // With an explicit size the pages mount in the first render, without waiting for a layout event.
  const { width } = useWindowDimensions();

  const scrollToPage = useCallback(() => {
    const carousel = carouselRef.current;
    carousel.scrollTo({ index: pageIndex, animated: Math.abs(carousel.getCurrentIndex() - pageIndex) === 1 });
  }, [pageIndex]);

  // Animations do not run in the background, so the carousel catches up on return.
  useEffect(() => {
    if (!isForeground) return;
    scrollToPage();
    // `scrollTo` also calls `onScrollStart`, synchronously.
    isSwipingRef.current = false;
  }, [scrollToPage, isForeground]);

  function handleSnap(index) {
    if (index !== pageIndex) {
      if (isSwipingRef.current) onSwipe(index);
      else scrollToPage();
    }
    isSwipingRef.current = false;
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
      onScrollStart={() => {
        isSwipingRef.current = true;
      }}
      onSnapToItem={handleSnap}
      renderItem={({ index }) => (
        <View style={styles.fill} aria-hidden={index !== pageIndex}>
          {renderPage(index)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
