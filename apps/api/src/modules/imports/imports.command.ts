import { resolve } from 'node:path';
import { Command } from 'commander';
import { systemClock } from '../../common/clock';
import { withDatabase } from '../../common/command';
import { listSourceFiles } from './files/source-file';
import { formatSummary } from './format-summary';
import { importSourceFiles } from './imports.service';

async function runImportCommand(paths: string[], { dryRun }: { dryRun?: boolean }): Promise<void> {
  // npm runs scripts in the repository root, and records the caller's directory in INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  const files = await listSourceFiles(paths.map((path) => resolve(baseDirectory, path)));

  await withDatabase(async (db) => {
    const summary = await importSourceFiles(db, files, {
      now: systemClock.now(),
      isDryRun: dryRun,
      onProgress: ({ step, stepCount, label }) =>
        console.error(`[${step}/${stepCount}] ${label.en}`),
    });
    console.log(`\n${formatSummary(summary)}\n`);
    if (dryRun) console.log('Dry run: nothing was changed.');
    else console.log(summary.hasChanges ? 'Import complete.' : 'Nothing needed changing.');
  });
}

export const importCommand = new Command('import')
  .description('Import public data files into DATABASE_URL')
  .argument('<paths...>', 'CSV or xlsx files, or directories of them')
  .option('--dry-run', 'print the summary and change nothing')
  .action(runImportCommand);
