import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppModel, useIsForeground } from '../../context/appModel.js';

const READ_DURATION_MS = 3000;

/** Marks `visibleVerseId` as read after 3 s on a focused screen in the foreground. Null marks nothing. */
export function useReadMark(visibleVerseId) {
  const { recordVerseRead } = useAppModel();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!visibleVerseId || !isFocused || !isForeground) return undefined;
    const timer = setTimeout(() => recordVerseRead(visibleVerseId), READ_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visibleVerseId, isFocused, isForeground, recordVerseRead]);
}
