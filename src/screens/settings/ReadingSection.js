import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdjustableSlider } from '../../components/AdjustableSlider.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { LanguageToggle } from '../../components/LanguageToggle.js';
import { Section } from '../../components/Section.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useAppModel, useSetting } from '../../context/appModel.js';
import { VOICES } from '../../data/voices.js';
import { TEXT_SCALE_RANGE } from '../../stores/settingsStore.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';

const SAMPLE_TEXT = 'योगः कर्मसु कौशलम्';

function Field({ label, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

function TextSizeField() {
  const { t } = useTranslation();
  const { settings } = useAppModel();
  const textScale = useSetting('textScale');
  const percentText = `${Math.round(textScale * 100)}%`;
  return (
    <Field label={`${t('settings.textSize')} · ${percentText}`}>
      <View style={styles.sliderRow}>
        <AppText variant="caption" aria-hidden>
          अ
        </AppText>
        <AdjustableSlider
          label={t('settings.textSize')}
          valueText={percentText}
          onAdjust={(direction) => settings.setTextScale(textScale + direction * TEXT_SCALE_RANGE.step)}
          value={textScale}
          minimumValue={TEXT_SCALE_RANGE.min}
          maximumValue={TEXT_SCALE_RANGE.max}
          step={TEXT_SCALE_RANGE.step}
          onValueChange={settings.setTextScale}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <AppText variant="heading" face="regular" aria-hidden>
          अ
        </AppText>
      </View>
      <View style={styles.sample}>
        <AppText variant="verse" color="primaryDark" align="center" scale={textScale}>
          {SAMPLE_TEXT}
        </AppText>
        <AppText variant="meaning" align="center" scale={textScale}>
          {t('settings.sampleMeaning')}
        </AppText>
      </View>
    </Field>
  );
}

export function ReadingSection() {
  const { t } = useTranslation();
  const { settings } = useAppModel();
  return (
    <Section title={t('settings.readingHeading')}>
      <Card style={styles.card}>
        <Field label={t('settings.language')}>
          <LanguageToggle isExpanded />
        </Field>
        <Field label={t('settings.voice')}>
          <SegmentedControl
            isStretched
            label={t('settings.voice')}
            options={VOICES.map((voice) => ({ value: voice, label: t(`settings.voices.${voice}`) }))}
            selectedValue={useSetting('voice')}
            onSelect={(voice) => settings.updateSettings({ voice })}
          />
        </Field>
        <TextSizeField />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  field: { gap: spacing.xs },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1 },
  sample: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.readerBackground },
});
