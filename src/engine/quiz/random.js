import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/**
 * Returns the seeded choices that a set is built from. The Mersenne Twister is used because its first
 * outputs are unrelated for adjacent seeds, which consecutive dates are.
 */
export function createRandom(seed) {
  const generator = mersenne(seed);

  function pickItem(items) {
    return items[uniformInt(generator, 0, items.length - 1)];
  }

  /** `getWeight` returns a positive integer. */
  function pickWeightedItem(items, getWeight) {
    return pickItem(items.flatMap((item) => Array(getWeight(item)).fill(item)));
  }

  function shuffleItems(items) {
    const shuffledItems = [...items];
    for (let index = shuffledItems.length - 1; index > 0; index--) {
      const otherIndex = uniformInt(generator, 0, index);
      [shuffledItems[index], shuffledItems[otherIndex]] = [shuffledItems[otherIndex], shuffledItems[index]];
    }
    return shuffledItems;
  }

  return { pickItem, pickWeightedItem, shuffleItems };
}
