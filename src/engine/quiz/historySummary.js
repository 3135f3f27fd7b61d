// More than one, because travel across time zones can bring an earlier date back.
const DAILY_ATTEMPT_LIMIT = 3;

/** What the screens show of the whole history without reading it. */
export const EMPTY_SUMMARY = { attemptCount: 0, bestScores: {}, dailyAttempts: [] };

function getBestScoreKey(mode, chapter) {
  return mode === 'chapter' ? `chapter:${chapter}` : mode;
}

/** Returns undefined before the first attempt of that mode, or of that chapter's quiz. */
export function getBestScore(summary, mode, chapter) {
  return summary.bestScores[getBestScoreKey(mode, chapter)];
}

export function findDailyAttempt(summary, localDate) {
  return summary.dailyAttempts.find((attempt) => attempt.date === localDate);
}

export function addToSummary(summary, attempt) {
  const { mode, chapter, score } = attempt;
  const bestScore = Math.max(score, getBestScore(summary, mode, chapter) ?? 0);
  return {
    attemptCount: summary.attemptCount + 1,
    bestScores: { ...summary.bestScores, [getBestScoreKey(mode, chapter)]: bestScore },
    dailyAttempts:
      mode === 'daily'
        ? [...summary.dailyAttempts, attempt].slice(-DAILY_ATTEMPT_LIMIT)
        : summary.dailyAttempts,
  };
}
