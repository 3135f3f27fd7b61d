import { useTranslation } from 'react-i18next';
import { useAppModel, usePlaybackState } from '../../context/appModel.js';
import { useGoHome } from '../../context/useGoHome.js';
import { Notice } from '../Notice.js';

/** The closing message after the queue's last verse, for screens other than the reader. */
export function QueueEndNotice() {
  const { t } = useTranslation();
  const { playback } = useAppModel();
  const { status, mood } = usePlaybackState();
  const goHome = useGoHome();
  if (status !== 'ended') return null;

  function closePlayer() {
    goHome();
    playback.stop();
  }

  return (
    <Notice
      icon="spa-outline"
      message={t(mood ? 'mood.closingMessage' : 'reader.endMessage')}
      action={{ label: t('reader.backToHome'), onPress: closePlayer }}
    />
  );
}
