import { useTranslation } from 'react-i18next';
import { TextEditor } from '../../components/TextEditor.js';
import { useAppModel, useSetting } from '../../context/appModel.js';
import { MAX_ANCHOR_LENGTH } from '../../engine/userText.js';

export function AnchorEditorScreen() {
  const { t } = useTranslation();
  const { settings } = useAppModel();
  return (
    <TextEditor
      isRequired
      title={t('dailyPath.anchors.custom')}
      label={t('dailyPath.anchorFieldLabel')}
      placeholder={t('dailyPath.anchorPlaceholder')}
      initialText={useSetting('anchor')}
      maxLength={MAX_ANCHOR_LENGTH}
      onSave={(anchor) => settings.updateSettings({ anchorKind: 'custom', anchor })}
    />
  );
}
