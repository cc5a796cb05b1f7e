import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, dirname, join, sep } from 'node:path';
import { ImportError, REFUSALS } from '../import-error';

export interface SourceFile {
  name: string;
  directoryName?: string;
  byteCount: number;
  /** True for a file in a given directory that is not a table, such as the publisher's manual. */
  isIgnored?: boolean;
  readContent: () => Promise<Buffer>;
}

const DATA_FILE_PATTERN = /\.(csv|tsv|xlsx?)$/i;

// Hidden files, Excel's lock files and macOS archive metadata.
const SYSTEM_ENTRY_PATTERN = /^(\.|~\$|__MACOSX$)/;

function rejectPath(path: string): never {
  throw new ImportError(REFUSALS.inaccessible, path);
}

async function describeFile(path: string): Promise<SourceFile | undefined> {
  const stats = await stat(path).catch(() => rejectPath(path));
  if (!stats.isFile()) return undefined;
  return {
    name: basename(path).normalize('NFC'),
    directoryName: basename(dirname(path)).normalize('NFC'),
    byteCount: stats.size,
    readContent: () => readFile(path).catch(() => rejectPath(path)),
  };
}

async function listDirectory(directory: string): Promise<SourceFile[]> {
  const entries = await readdir(directory, { recursive: true }).catch(() => rejectPath(directory));
  const files: SourceFile[] = [];
  for (const entry of entries.sort()) {
    if (entry.split(sep).some((segment) => SYSTEM_ENTRY_PATTERN.test(segment))) continue;
    const file = await describeFile(join(directory, entry));
    if (file) files.push({ ...file, isIgnored: !DATA_FILE_PATTERN.test(entry) });
  }
  if (files.every((file) => file.isIgnored)) throw new ImportError(REFUSALS.noDataFiles, directory);
  return files;
}

/** Expands `paths`, which name files or directories, into files. */
export async function listSourceFiles(paths: string[]): Promise<SourceFile[]> {
  const groups: SourceFile[][] = [];
  for (const path of new Set(paths)) {
    const file = await describeFile(path);
    groups.push(file ? [file] : await listDirectory(path));
  }
  return groups.flat();
}
