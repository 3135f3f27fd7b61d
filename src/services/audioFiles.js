import * as expoFileSystem from 'expo-file-system';
import { createAudioFilesAdapter } from './audioFilesAdapter.js';

/** `baseUrl` is the address of the audio endpoint. */
export function createAudioFiles({ baseUrl }) {
  return createAudioFilesAdapter({ expoFileSystem, baseUrl });
}
