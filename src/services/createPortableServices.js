import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createAudioPlayer } from './audioPlayer.js';
import { haptics } from './haptics.js';

/** The services whose libraries need nothing beyond storage and audio output. */
export function createPortableServices() {
  return {
    storage: AsyncStorage,
    deviceLanguage: getLocales()[0].languageCode,
    audioPlayer: createAudioPlayer(),
    haptics,
  };
}
