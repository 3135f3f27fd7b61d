import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppModel } from '../../context/appModel.js';

/** Returns the attempts read so far, newest first. `loadMore` reads the next older page. */
export function useAttemptList() {
  const { history } = useAppModel().quiz;
  const { recentAttempts, pageIds } = useStore(history);
  const [pageCount, setPageCount] = useState(1);
  // A page that could not be read is null.
  const [pagesById, setPagesById] = useState({});
  const requestedPageIds = pageIds.slice(-pageCount);
  const pendingPageId = requestedPageIds.find((pageId) => !(pageId in pagesById));
  const isLoading = pendingPageId !== undefined;
  const hasMore = pageCount < pageIds.length;

  useEffect(() => {
    if (pendingPageId === undefined) return;
    history.readPage(pendingPageId).then((attempts) => {
      setPagesById((pages) => ({ ...pages, [pendingPageId]: attempts }));
    });
  }, [history, pendingPageId]);

  function loadMore() {
    if (hasMore && !isLoading) setPageCount(pageCount + 1);
  }

  function retryFailedPages() {
    setPagesById((pages) => Object.fromEntries(Object.entries(pages).filter(([, page]) => page !== null)));
  }

  return {
    attempts: [...requestedPageIds.flatMap((pageId) => pagesById[pageId] ?? []), ...recentAttempts].reverse(),
    hasFailedPage: requestedPageIds.some((pageId) => pagesById[pageId] === null),
    hasMore,
    isLoading,
    loadMore,
    retryFailedPages,
  };
}
