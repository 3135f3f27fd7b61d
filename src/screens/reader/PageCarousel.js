import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { usePageOffset } from './usePageOffset.js';

// Without looping, a window of 2 mounts the current page and one page on each side.
const RENDER_WINDOW_SIZE = 2;

function FixedWidthCarousel({ pageWidth, pageCount, pageIndex, renderPage, onSwipe }) {
  const [initialIndex] = useState(pageIndex);
  const pageIndexes = useMemo(() => Array.from({ length: pageCount }, (_, index) => index), [pageCount]);
  const { offset, configurePanGesture } = usePageOffset({ pageCount, pageIndex, pageWidth, onSwipe });

  return (
    <Carousel
      style={styles.fill}
      itemSize={pageWidth}
      data={pageIndexes}
      defaultIndex={initialIndex}
      loop={false}
      renderWindowSize={RENDER_WINDOW_SIZE}
      scrollOffsetValue={offset}
      onConfigurePanGesture={configurePanGesture}
      renderItem={({ index }) => <View style={styles.fill}>{renderPage(index)}</View>}
    />
  );
}

/**
 * A controlled pager: it shows `pageIndex`, and calls `onSwipe(index)` for the user's swipes.
 * The carousel hides the other pages from screen readers.
 */
export function PageCarousel(props) {
  // With an explicit size the pages mount in the first render, without waiting for a layout event.
  const { width } = useWindowDimensions();
  // A new width remounts the carousel, which would otherwise rescale an offset that is already correct.
  return <FixedWidthCarousel key={width} pageWidth={width} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
