import { Presets, SingleBar } from 'cli-progress';

import { VERSE_IDS } from '../../src/data/verseIds.js';
import { runCommand } from '../usageError.js';
import { formatReport } from './formatReport.js';
import { importRecordings } from './importRecordings.js';
import { USAGE, parseOptions } from './parseOptions.js';

async function runImport() {
  const { isHelp, ...options } = parseOptions(process.argv.slice(2));
  if (isHelp) {
    console.log(USAGE);
    return;
  }

  // With line wrapping left on, Ctrl-C leaves the terminal as it was.
  const progressBar = new SingleBar({ linewrap: true }, Presets.shades_classic);
  const report = await importRecordings({
    ...options,
    onProgress({ completedCount, totalCount }) {
      if (completedCount === 1) progressBar.start(totalCount, 0);
      progressBar.update(completedCount);
    },
  }).finally(() => progressBar.stop());

  console.log(formatReport(report));
  const isComplete = report.presentVerseIds.length === VERSE_IDS.length && report.failures.length === 0;
  process.exitCode = isComplete ? 0 : 1;
}

await runCommand(runImport);
