import { useState } from 'react';
import { Dock } from '../../components/dock/Dock.js';
import { Screen } from '../../components/Screen.js';
import { EndPage } from './EndPage.js';
import { PageCarousel } from './PageCarousel.js';
import { ReaderFooter } from './ReaderFooter.js';
import { ReaderHeader } from './ReaderHeader.js';
import { useReadMark } from './useReadMark.js';
import { useReaderPage } from './useReaderPage.js';
import { VersePage } from './VersePage.js';
import { VerseSheet } from './VerseSheet.js';

function Reader({ initialVerseId, mood, onJump }) {
  const page = useReaderPage(initialVerseId, mood);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useReadMark(page.isEndPage || isSheetOpen ? null : page.verseId);

  function renderPage(index) {
    const verseId = page.verseIds[index];
    return verseId ? (
      <VersePage verseId={verseId} isCurrent={index === page.index} />
    ) : (
      <EndPage mood={mood} onRestart={() => onJump('1.1')} />
    );
  }

  return (
    <Screen background="readerBackground">
      <ReaderHeader page={page} onOpenSheet={() => setIsSheetOpen(true)} />
      <PageCarousel
        pageCount={page.verseIds.length + 1}
        pageIndex={page.index}
        renderPage={renderPage}
        onSwipe={page.turnToPage}
      />
      <Dock />
      <ReaderFooter page={page} />
      {isSheetOpen && (
        <VerseSheet currentVerseId={page.verseId} onSelect={onJump} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

/** Route params: `verseId`, and `mood` to read in that playlist's order. */
export function ReaderScreen({ route }) {
  const [target, setTarget] = useState({
    verseId: route.params.verseId,
    mood: route.params.mood ?? null,
    jumpCount: 0,
  });

  // A jump opens the verse afresh, in chapter order, as any list does.
  function jumpToVerse(verseId) {
    setTarget({ verseId, mood: null, jumpCount: target.jumpCount + 1 });
  }

  return (
    <Reader key={target.jumpCount} initialVerseId={target.verseId} mood={target.mood} onJump={jumpToVerse} />
  );
}
