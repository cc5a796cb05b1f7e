import type { ImportSummary } from '@salpim/contract/imports-staff';
import { groupItems } from '@salpim/domain/collections';

const formatCount = (count: number) => count.toLocaleString('en');

function formatNote({ kind, count, reason, examples }: ImportSummary['notes'][number]): string {
  const exampleText = examples.length > 0 ? ` (${examples.join('; ')})` : '';
  return `  ${kind.padEnd(9)} ${formatCount(count).padStart(7)}  ${reason.en}${exampleText}`;
}

function formatChanges({
  dataset,
  label,
  added,
  changed,
  unchanged,
  removed,
}: ImportSummary['changes'][number]): string {
  const counts = {
    added,
    changed,
    unchanged,
    [dataset === 'places' ? 'closed' : 'removed']: removed,
  };
  const parts = Object.entries(counts).map(([name, count]) => `${formatCount(count)} ${name}`);
  return `${label.en}: ${parts.join(', ')}`;
}

export function formatSummary({ files, notes, changes }: ImportSummary): string {
  const fileLines = files.map(
    ({ name, layout, releaseDate, rowCount }) =>
      `${name}: ${layout.en}, ${releaseDate ?? 'undated'}, ${formatCount(rowCount)} rows`,
  );
  const noteLines = [...groupItems(notes, (note) => note.fileName)].flatMap(
    ([fileName, fileNotes]) => [fileName, ...fileNotes.map(formatNote)],
  );
  return [fileLines, noteLines, changes.map(formatChanges)]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
