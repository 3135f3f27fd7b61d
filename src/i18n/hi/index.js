import { practice } from './practice.js';
import { reading } from './reading.js';
import { settings } from './settings.js';

export const hi = { ...reading, ...practice, ...settings };
