import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { TextButton } from '../../components/TextButton.js';
import { useAppModel, useSetting } from '../../context/appModel.js';
import { getChapterVerseIds } from '../../data/verseIds.js';
import { selectClipState } from '../../engine/audioCache/selectors.js';
import { getPercent } from '../../engine/progress.js';

/** Offers to download the chapter. One chapter downloads at a time, so a running download is shown instead. */
export function ChapterDownload({ chapterNumber }) {
  const { t } = useTranslation();
  const { audioCache, chapterDownload } = useAppModel();
  const selectedVoice = useSetting('voice');
  const download = useStore(chapterDownload.state);
  const isDownloading = download.status === 'downloading';
  const { chapter, voice } = isDownloading ? download : { chapter: chapterNumber, voice: selectedVoice };
  const verseIds = getChapterVerseIds(chapter);
  const total = verseIds.length;
  const cachedCount = useStore(
    audioCache.state,
    (state) => verseIds.filter((verseId) => selectClipState(state, verseId, voice) === 'cached').length,
  );
  const voiceName = t(`player.voice.${voice}`);
  const progressText = t('reader.downloadProgress', { cachedCount, total });

  if (isDownloading) {
    return (
      <Card>
        <ListRow
          title={t('reader.downloadingChapter', { chapter })}
          subtitle={progressText}
          trailing={<TextButton label={t('common.cancel')} onPress={() => chapterDownload.cancel()} />}
        />
        <ProgressBar percent={getPercent(cachedCount, total)} />
      </Card>
    );
  }
  if (cachedCount === total) {
    return (
      <Card>
        <ListRow icon="check-circle-outline" title={t('reader.downloadComplete')} subtitle={voiceName} />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <ListRow
          icon="tray-arrow-down"
          title={t('reader.downloadChapter')}
          subtitle={`${voiceName} · ${progressText}`}
          trailing={null}
          onPress={() => chapterDownload.start(chapter)}
        />
      </Card>
      {download.status === 'failed' && download.chapter === chapter && (
        <Notice
          isError
          icon="alert-circle-outline"
          message={t(download.failure === 'diskFull' ? 'player.diskFull' : 'reader.downloadFailed')}
        />
      )}
    </>
  );
}
