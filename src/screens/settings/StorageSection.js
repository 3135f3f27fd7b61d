import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RowGroup } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ListRow } from '../../components/ListRow.js';
import { Section } from '../../components/Section.js';
import { TextButton } from '../../components/TextButton.js';
import { useAppModel } from '../../context/appModel.js';
import { useIsNarrow } from '../../context/useIsNarrow.js';
import { selectCachedVerseCount, selectStoredBytes } from '../../engine/audioCache/selectors.js';
import { formatMegabytes } from '../../i18n/formatters.js';

export function StorageSection() {
  const { t } = useTranslation();
  const { audioCache, toast } = useAppModel();
  const storedBytes = useStore(audioCache.state, selectStoredBytes);
  const cachedVerseCount = useStore(audioCache.state, selectCachedVerseCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const isNarrow = useIsNarrow();
  const size = formatMegabytes(t, storedBytes);

  async function clearAudio() {
    setIsConfirming(false);
    try {
      await audioCache.clearAudio();
    } catch {
      toast.showToast({ icon: 'alert-circle-outline', message: t('settings.clearAudioFailed') });
    }
  }

  const clearButton = storedBytes > 0 && (
    <TextButton label={t('settings.clearAudio')} color="error" onPress={() => setIsConfirming(true)} />
  );

  return (
    <Section title={t('settings.storageHeading')}>
      <RowGroup>
        <ListRow
          icon="cellphone-arrow-down"
          title={size}
          subtitle={t('settings.cachedCount', { count: cachedVerseCount })}
          trailing={!isNarrow && clearButton}
        />
        {isNarrow && clearButton}
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t('settings.clearAudioTitle')}
          message={t('settings.clearAudioMessage', { size })}
          confirmLabel={t('settings.clearAudio')}
          onConfirm={clearAudio}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
