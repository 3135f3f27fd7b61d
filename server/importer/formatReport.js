import { formatCoverage } from '../clipCoverage.js';

const VERSE_13_1_NOTE = [
  'Record 13.1 ("prakṛtiṃ puruṣaṃ caiva"), which the 700-verse numbering omits.',
  'Put it in a directory of its own, and import that with --numbering 701.',
].join('\n');

export function formatReport(report) {
  const { voice, numbering, masteredCount, unchangedCount, failures, presentVerseIds } = report;
  const sections = [
    `${masteredCount} mastered, ${unchangedCount} unchanged, ${failures.length} failed.`,
    formatList('Not imported:', failures.map(formatFailure)),
    formatList(
      'Not imported, because the name maps to no verse (rename it like 2.47.mp3):',
      report.unmappedPaths,
    ),
    formatList('Imported, but identical to each other:', report.identicalGroups.map(formatIdenticalGroup)),
    formatList('Imported, but listen to these:', report.lengthOutliers.map(formatLengthOutlier)),
    formatCoverage(voice, presentVerseIds),
    numbering === 700 && !presentVerseIds.includes('13.1') ? VERSE_13_1_NOTE : null,
  ];
  return sections.filter((section) => section !== null).join('\n\n');
}

function formatList(heading, items) {
  return items.length === 0 ? null : [heading, ...items].join('\n  ');
}

function formatFailure({ verseId, relativePath, reason }) {
  return `${verseId} "${relativePath}": ${reason}`;
}

function formatIdenticalGroup(verseIds) {
  return verseIds.join(' = ');
}

function formatLengthOutlier({ verseId, durationMs, expectedMs }) {
  const problem = durationMs > expectedMs ? 'too long' : 'too short';
  return `${verseId} is ${problem}: ${formatSeconds(durationMs)}, expected about ${formatSeconds(expectedMs)}`;
}

function formatSeconds(durationMs) {
  return `${(durationMs / 1000).toFixed(1)} s`;
}
