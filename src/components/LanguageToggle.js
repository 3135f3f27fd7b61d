import { useTranslation } from 'react-i18next';
import { useAppModel } from '../context/appModel.js';
import { useLanguage } from '../context/LanguageScope.js';
import { SegmentedControl } from './SegmentedControl.js';

const LANGUAGES = [
  { value: 'hi', code: 'HI', name: 'हिन्दी' },
  { value: 'en', code: 'EN', name: 'English' },
];

export function LanguageToggle({ isExpanded = false }) {
  const { t } = useTranslation();
  const { settings } = useAppModel();
  return (
    <SegmentedControl
      label={t('settings.language')}
      options={LANGUAGES.map(({ value, code, name }) => ({
        value,
        label: isExpanded ? name : code,
        accessibilityLabel: name,
      }))}
      selectedValue={useLanguage()}
      onSelect={(language) => settings.updateSettings({ language })}
      isStretched={isExpanded}
    />
  );
}
