import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { Grid } from '../../components/Grid.js';
import { Section } from '../../components/Section.js';
import { useAppModel, useSetting } from '../../context/appModel.js';
import { useIsNarrow } from '../../context/useIsNarrow.js';
import { ANCHOR_KINDS } from '../../stores/settingsStore.js';

const ANCHOR_ICONS = {
  morningTea: 'coffee-outline',
  bath: 'shower-head',
  sleep: 'weather-night',
  custom: 'pencil-outline',
};

export function AnchorSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useAppModel();
  const selectedKind = useSetting('anchorKind');
  const isNarrow = useIsNarrow();

  function selectAnchor(anchorKind) {
    if (anchorKind === 'custom') navigation.navigate('AnchorEditor');
    else settings.updateSettings({ anchorKind });
  }

  return (
    <Section title={t('dailyPath.anchorHeading')}>
      <Grid columnCount={isNarrow ? 1 : 2} role="radiogroup" aria-label={t('dailyPath.anchorHeading')}>
        {ANCHOR_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            aria-checked={kind === selectedKind}
            isSelected={kind === selectedKind}
            icon={ANCHOR_ICONS[kind]}
            label={t(`dailyPath.anchors.${kind}`)}
            onPress={() => selectAnchor(kind)}
            style={styles.chip}
          />
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
