import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Diya } from '../../components/art/Diya.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconTile } from '../../components/IconTile.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { useStreak } from '../../context/useStreak.js';
import { getRecentDays } from '../../engine/streak.js';
import { formatLocalDate } from '../../i18n/formatters.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';

const DAY_ICONS = {
  active: { name: 'check', color: 'textPrimary' },
  forgiven: { name: 'leaf', color: 'success' },
};

function DayMarker({ date, status }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const label = `${formatLocalDate(date, 'EEEE', language)}: ${t(`dailyPath.dayStatus.${status}`)}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <View style={[styles.disc, styles[status]]}>
        {DAY_ICONS[status] && <Icon size={18} {...DAY_ICONS[status]} />}
      </View>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
        {formatLocalDate(date, 'EEEEE', language)}
      </AppText>
    </View>
  );
}

function getMessageKind({ dayCount, isDone, recentDays }) {
  if (dayCount === 0) return 'start';
  if (!isDone) return recentDays.at(-2).status === 'forgiven' ? 'restedYesterday' : 'pending';
  const lastForgivenIndex = recentDays.findLastIndex(({ status }) => status === 'forgiven');
  const lastMissedIndex = recentDays.findLastIndex(({ status }) => status === 'missed');
  return lastForgivenIndex > lastMissedIndex ? 'rested' : 'done';
}

export function StreakCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { streak, today, dayCount, isDone } = useStreak();
  const recentDays = getRecentDays(streak, today);
  const messageKind = getMessageKind({ dayCount, isDone, recentDays });
  const weekday = streak.graceUsedDate && formatLocalDate(streak.graceUsedDate, 'EEEE', language);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile size={56} isRound>
          <Diya size={32} isLit={isDone} />
        </IconTile>
        <View accessible style={styles.current}>
          <AppText variant="screenTitle">{t('dailyPath.dayCount', { count: dayCount })}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('dailyPath.currentStreak')}
          </AppText>
        </View>
        <View accessible>
          <AppText variant="heading" align="right">
            {streak.best}
          </AppText>
          <AppText variant="caption" color="textMuted" align="right">
            {t('dailyPath.bestStreak')}
          </AppText>
        </View>
      </View>
      <View style={styles.week}>
        {recentDays.map((day) => (
          <DayMarker key={day.date} {...day} />
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {t(`dailyPath.streakMessage.${messageKind}`, { weekday })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  current: { flex: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
  disc: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  active: { backgroundColor: colors.accent },
  forgiven: { backgroundColor: colors.successTint },
  missed: { backgroundColor: colors.readerBackground },
  pending: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.accent },
});
