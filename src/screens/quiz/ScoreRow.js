import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { ChapterBadge } from '../../components/ChapterBadge.js';
import { ListRow } from '../../components/ListRow.js';
import { formatModeName, formatScore, MODE_ICONS } from './modeText.js';

/** A mode with its `score`, which is undefined for a mode that has not been played. */
export function ScoreRow({ mode, chapter, score, ...rowProps }) {
  const { t } = useTranslation();
  const isPlayed = score !== undefined;
  return (
    <ListRow
      icon={MODE_ICONS[mode]}
      leading={<ChapterBadge chapterNumber={chapter} />}
      title={formatModeName(t, { mode, chapter })}
      subtitle={!isPlayed && t('quiz.history.notPlayed')}
      trailing={
        isPlayed && (
          <AppText face="semibold" color="primary" maxFontSizeMultiplier={1.3}>
            {formatScore(t, mode, score)}
          </AppText>
        )
      }
      {...rowProps}
    />
  );
}
