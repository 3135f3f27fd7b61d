import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { useAnnouncement } from '../../context/useAnnouncement.js';
import { canApplyFiftyFifty, countFiftyFiftyLeft } from '../../engine/quiz/session.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';

export function FiftyFiftyButton({ session, language, onPress }) {
  const { t } = useTranslation(undefined, { lng: language });
  const isEnabled = canApplyFiftyFifty(session);
  useAnnouncement(session.removedIndexes.length > 0 && t('quiz.question.fiftyFiftyApplied'));

  return (
    <Touchable disabled={!isEnabled} onPress={onPress} style={[styles.button, isEnabled && styles.enabled]}>
      <AppText variant="caption" face="semibold" color={isEnabled ? 'accentText' : 'textMuted'}>
        {t('quiz.question.fiftyFifty', { count: countFiftyFiftyLeft(session) })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.pill,
  },
  enabled: { borderColor: colors.accent, backgroundColor: colors.surface },
});
