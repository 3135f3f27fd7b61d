import { Asset } from 'expo-asset';
import * as expoAudio from 'expo-audio';
import artwork from '../../assets/lock-screen-artwork.png';
import { createAudioPlayerAdapter } from './audioPlayerAdapter.js';

// In an Android release build `Asset.fromModule` marks an image as downloaded under its drawable name, which
// the lock screen rejects as a URL. A copy of the asset has no such mark, so it is written to a file.
async function loadArtworkUrl() {
  const { name, type, hash, uri } = Asset.fromModule(artwork);
  const asset = await new Asset({ name, type, hash, uri }).downloadAsync();
  return asset.localUri;
}

export function createAudioPlayer() {
  return createAudioPlayerAdapter({ expoAudio, loadArtworkUrl });
}
