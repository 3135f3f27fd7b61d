import { practice } from './practice.js';
import { quiz } from './quiz.js';
import { reading } from './reading.js';
import { settings } from './settings.js';

export const hi = { ...reading, ...practice, ...quiz, ...settings };
