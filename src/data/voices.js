export const VOICES = ['male', 'female'];
