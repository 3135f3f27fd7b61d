import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { ChapterBadge } from '../../components/ChapterBadge.js';
import { ListRow } from '../../components/ListRow.js';
import { formatModeName, formatScore, MODE_ICONS } from './modeText.js';

/** A mode with its `score`, which is undefined for a mode that has not been played. */
export function ScoreRow({ mode, chapter, score, dateLabel, onPress }) {
  const { t } = useTranslation();
  const title = formatModeName(t, { mode, chapter });
  const scoreLabel = score !== undefined && formatScore(t, mode, score);
  return (
    <ListRow
      accessible
      aria-label={onPress && `${title}, ${dateLabel}, ${scoreLabel}`}
      icon={MODE_ICONS[mode]}
      leading={<ChapterBadge chapterNumber={chapter} />}
      title={title}
      subtitle={scoreLabel ? dateLabel : t('quiz.history.notPlayed')}
      trailing={
        scoreLabel && (
          <AppText face="semibold" color="primary" maxFontSizeMultiplier={1.3}>
            {scoreLabel}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}
