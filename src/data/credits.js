/** The name of each voice's reciter, shown on the About screen. A voice with `null` shows no credit. */
export const RECITER_CREDITS = { male: null, female: null };
