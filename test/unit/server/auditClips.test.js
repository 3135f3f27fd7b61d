import { findIdenticalClips, findLengthOutliers } from '../../../server/importer/auditClips.js';

const TYPICAL_CLIPS = ['1.1', '1.2', '1.3'].map((verseId) => ({
  verseId,
  durationMs: 16_000,
  syllableCount: 32,
}));

test.each([
  ['two verses', 32_000],
  ['half a verse', 8000],
])('reports a clip as long as %s', (_description, durationMs) => {
  const clips = [...TYPICAL_CLIPS, { verseId: '1.4', durationMs, syllableCount: 32 }];

  expect(findLengthOutliers(clips)).toEqual([{ verseId: '1.4', durationMs, expectedMs: 16_000 }]);
});

test('allows a verse in a longer metre more time', () => {
  const clips = [...TYPICAL_CLIPS, { verseId: '11.15', durationMs: 28_000, syllableCount: 44 }];

  expect(findLengthOutliers(clips)).toEqual([]);
});

test('groups the clips that hold the same audio', () => {
  const clips = [
    { verseId: '1.1', audioHash: 'a' },
    { verseId: '1.2', audioHash: 'b' },
    { verseId: '1.3', audioHash: 'a' },
  ];

  expect(findIdenticalClips(clips)).toEqual([['1.1', '1.3']]);
});
