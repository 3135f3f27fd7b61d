// A list of missed items, `{ questionKey, misses, lastSeen }`, is ordered from the least recently seen.

/** Returns `missedItems` without the question after a correct answer, and with it last after a miss. */
export function applyAnswerToMissedItems(missedItems, questionKey, isCorrect, now) {
  const otherItems = missedItems.filter((item) => item.questionKey !== questionKey);
  if (isCorrect) return otherItems;
  const previousMisses = missedItems.find((item) => item.questionKey === questionKey)?.misses ?? 0;
  return [...otherItems, { questionKey, misses: previousMisses + 1, lastSeen: now }];
}

/** Returns the keys in the order in which they return: the newest miss, then the least recently seen. */
export function getMissedKeysByPriority(missedItems) {
  const keys = missedItems.map((item) => item.questionKey);
  return [...keys.slice(-1), ...keys.slice(0, -1)];
}
