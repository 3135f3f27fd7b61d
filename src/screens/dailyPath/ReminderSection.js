import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RowGroup } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { Quote } from '../../components/Quote.js';
import { Section } from '../../components/Section.js';
import { useAppModel } from '../../context/appModel.js';
import { formatClockTime, formatReminderText } from '../../i18n/formatters.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';

// Only the indicator is drawn here: the whole row is the switch.
function SwitchIndicator({ isOn }) {
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

function ReminderProblem() {
  const { t } = useTranslation();
  const { reminder, services } = useAppModel();
  const problem = useStore(reminder, (state) => state.problem);
  if (!problem) return null;
  const action =
    problem === 'permissionDenied'
      ? { label: t('dailyPath.openSystemSettings'), onPress: () => services.openSystemSettings() }
      : { label: t('common.retry'), onPress: reminder.synchronize };
  return <Notice isError icon="bell-off-outline" message={t(`dailyPath.${problem}`)} action={action} />;
}

export function ReminderSection() {
  const { t } = useTranslation();
  const { settings, reminder, services } = useAppModel();
  const currentSettings = useStore(settings);
  const { reminderOn, reminderTime, language } = currentSettings;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeText = formatClockTime(reminderTime, language);

  function selectTime(time) {
    setIsPickerOpen(false);
    settings.updateSettings({ reminderTime: time });
  }

  return (
    <Section title={t('dailyPath.reminderHeading')}>
      <ReminderProblem />
      <RowGroup>
        <ListRow
          role="switch"
          aria-checked={reminderOn}
          icon="bell-outline"
          title={t('dailyPath.reminderSwitch')}
          subtitle={t('dailyPath.reminderSwitchHint')}
          trailing={<SwitchIndicator isOn={reminderOn} />}
          onPress={reminderOn ? reminder.disableReminder : reminder.enableReminder}
        />
        <View>
          <ListRow
            aria-label={`${t('dailyPath.reminderTime')}, ${timeText}`}
            icon="clock-outline"
            title={timeText}
            subtitle={t('dailyPath.reminderTimeHint')}
            onPress={() => setIsPickerOpen(true)}
          />
          <View style={styles.preview}>
            <Quote>{formatReminderText(t, currentSettings)}</Quote>
          </View>
        </View>
      </RowGroup>
      {isPickerOpen && (
        <services.TimePicker
          time={reminderTime}
          onSelect={selectTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: radii.pill,
    backgroundColor: colors.readerBackground,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 18,
    height: 18,
    marginLeft: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.surface },
  preview: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
