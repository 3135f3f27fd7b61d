import { buildDailySet, countKinds, DATES, scoreGuessingStrategies } from '../../../bench/quizFairness.js';

describe('over 3,650 consecutive dates', () => {
  let sets;
  let scores;

  beforeAll(() => {
    sets = DATES.map(buildDailySet);
    scores = scoreGuessingStrategies(sets);
  });

  test('the same date gives the same set', () => {
    expect(JSON.stringify(DATES.map(buildDailySet))).toBe(JSON.stringify(sets));
  });

  test('every set has five questions of at least three kinds', () => {
    expect(sets.filter((set) => set.length !== 5 || countKinds(set) < 3)).toEqual([]);
  });

  test('no two consecutive days have the same questions', () => {
    const keyLists = sets.map((set) => String(set.map(({ key }) => key).sort()));

    expect(keyLists.filter((keyList, index) => keyList === keyLists[index - 1])).toEqual([]);
  });

  test('each option position is correct 22 to 28% of the time', () => {
    expect(Math.min(...scores.byPosition)).toBeGreaterThanOrEqual(22);
    expect(Math.max(...scores.byPosition)).toBeLessThanOrEqual(28);
  });

  test.each(['krishna', 'longestEnglish', 'longestHindi'])(
    'always guessing %s scores under 45%%',
    (strategy) => {
      expect(scores[strategy]).toBeLessThan(45);
    },
  );
});
