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

  /** Yields `items` in random order, and does no work for the items that are not taken. */
  function* drawItems(items) {
    const remainingItems = [...items];
    while (remainingItems.length > 0) {
      yield remainingItems.splice(uniformInt(generator, 0, remainingItems.length - 1), 1)[0];
    }
  }

  function shuffleItems(items) {
    return [...drawItems(items)];
  }

  return { pickItem, pickWeightedItem, drawItems, shuffleItems };
}
