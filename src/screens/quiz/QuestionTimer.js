import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { useIsForeground } from '../../context/appModel.js';
import { useAnnouncement } from '../../context/useAnnouncement.js';
import { TIME_LIMIT_MS } from '../../engine/quiz/modes.js';
import { getCurrentAnswer, getRemainingMs } from '../../engine/quiz/session.js';
import { spacing } from '../../theme/spacing.js';

const TICK_INTERVAL_MS = 100;
const WARNING_SECONDS = 5;

/**
 * Shows the time left on one question, and calls `onTick` while it runs. The time comes from the clock
 * and not from counting ticks, so the time spent in the background is included.
 */
export function QuestionTimer({ session, onTick }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(session.shownAt);
  const isAnswered = Boolean(getCurrentAnswer(session));
  const isTicking = useIsForeground() && !isAnswered;
  const remainingMs = getRemainingMs(session, now);
  const seconds = Math.ceil(remainingMs / 1000);
  const isEnding = seconds <= WARNING_SECONDS;
  const color = isEnding ? 'primary' : 'accentText';
  useAnnouncement(isEnding && !isAnswered && t('quiz.question.secondsLeft', { count: WARNING_SECONDS }));

  useEffect(() => {
    if (!isTicking) return undefined;
    const interval = setInterval(() => {
      setNow(Date.now());
      onTick();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isTicking, onTick]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('quiz.question.secondsLeft', { count: seconds })}
      style={styles.timer}
    >
      <Icon name="timer-outline" size={20} color={color} />
      <ProgressBar
        percent={(100 * remainingMs) / TIME_LIMIT_MS}
        fillColor={isEnding ? 'primary' : 'accent'}
        style={styles.bar}
      />
      <AppText variant="rowTitle" color={color} align="right" style={styles.seconds}>
        {t('quiz.question.seconds', { seconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  seconds: { minWidth: spacing.xxl + spacing.md, fontVariant: ['tabular-nums'] },
});
