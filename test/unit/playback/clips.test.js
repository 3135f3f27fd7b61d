import { getClipUrl } from '../../../src/engine/audioCache/clips.js';

test.each(['https://audio.example.org', 'https://audio.example.org/'])(
  'builds the clip URL from %s',
  (baseUrl) => {
    expect(getClipUrl(baseUrl, { verseId: '13.1', voice: 'male' })).toBe(
      'https://audio.example.org/audio/male/13.1.mp3',
    );
  },
);
