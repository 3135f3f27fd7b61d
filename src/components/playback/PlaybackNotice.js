import { useTranslation } from 'react-i18next';
import { useAppModel, usePlaybackState } from '../../context/appModel.js';
import { Notice } from '../Notice.js';

const ICONS = { notDownloaded: 'cloud-off-outline', diskFull: 'cellphone-remove' };

export function PlaybackNotice() {
  const { t } = useTranslation();
  const { playback } = useAppModel();
  const notice = usePlaybackState((state) => state.notice);
  if (!notice) return null;
  return (
    <Notice icon={ICONS[notice]} message={t(`player.${notice}`)} onDismiss={() => playback.dismissNotice()} />
  );
}
