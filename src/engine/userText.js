export const MAX_NOTE_LENGTH = 280;
export const MAX_ANCHOR_LENGTH = 40;

/** Counts code points, so an emoji outside the Basic Multilingual Plane is one character and not two. */
export function countCharacters(text) {
  return Array.from(text).length;
}

export function assertMaxLength(text, maxLength) {
  const length = countCharacters(text);
  if (length > maxLength) {
    throw new RangeError(`Expected at most ${maxLength} characters, received ${length}.`);
  }
}
