import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { ClipStateIcon } from '../../components/playback/ClipStateIcon.js';
import { Touchable } from '../../components/Touchable.js';
import { useAppModel, useSetting } from '../../context/appModel.js';
import { useClipState } from '../../context/useClipState.js';
import { VOICES } from '../../data/voices.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';

function VoiceButton({ clipVoice }) {
  const { t } = useTranslation();
  const { settings } = useAppModel();
  const voice = useSetting('voice');
  const voiceName = t(`player.voice.${voice}`);
  return (
    <Touchable
      aria-label={t('player.switchVoice', { voiceName })}
      onPress={() => settings.updateSettings({ voice: VOICES.find((otherVoice) => otherVoice !== voice) })}
      style={styles.voiceButton}
    >
      <Icon name="account-voice" size={18} color="onPrimary" />
      <View>
        <AppText variant="control" color="onPrimary">
          {voiceName}
        </AppText>
        {voice !== clipVoice && (
          <AppText variant="tabLabel" color="onPrimaryMuted">
            {t('player.voicePending')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** The sounding verse, its cache state and the voice switch. */
export function ClipSummary({ verseId, clipVoice }) {
  const { t } = useTranslation();
  const clipState = useClipState(verseId, clipVoice);
  return (
    <View style={styles.row}>
      <View>
        <AppText variant="heading" color="onPrimary">
          {t('common.verse', { verseId })}
        </AppText>
        <View style={styles.clipState}>
          <ClipStateIcon clipState={clipState} size={16} color="onPrimaryMuted" />
          <AppText variant="caption" color="onPrimaryMuted">
            {t(`player.clipState.${clipState}`)}
          </AppText>
        </View>
      </View>
      <VoiceButton clipVoice={clipVoice} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  clipState: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  voiceButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.onPrimaryTrack,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimaryTint,
  },
});
