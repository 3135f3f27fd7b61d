import { useTranslation } from 'react-i18next';
import { useAppModel } from '../../context/appModel.js';
import { IconButton } from '../IconButton.js';

const SEEK_STEP_MS = 10_000;

export function SeekButton({ isForward = false, size }) {
  const { t } = useTranslation();
  const { playback } = useAppModel();
  return (
    <IconButton
      icon={isForward ? 'fast-forward-10' : 'rewind-10'}
      label={t(isForward ? 'player.seekForward' : 'player.seekBack')}
      size={size}
      color="onPrimary"
      onPress={() => playback.seekBy(isForward ? SEEK_STEP_MS : -SEEK_STEP_MS)}
    />
  );
}
