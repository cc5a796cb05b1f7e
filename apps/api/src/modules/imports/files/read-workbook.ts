import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ImportError, REFUSALS } from '../import-error';

const MAX_UNPACKED_BYTES = 200 * 1024 * 1024;

export function isZipArchive(content: Buffer): boolean {
  return content.toString('latin1', 0, 2) === 'PK';
}

/** Reads only the archive's directory, which a truncated file lacks. */
function getUnpackedByteCount(content: Buffer): number {
  let byteCount = 0;
  unzipSync(content, {
    filter: (entry) => {
      byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

function formatCell(value: unknown): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  if (!(value instanceof Date)) return '';
  // A spreadsheet stores a time of day as an instant on its epoch day.
  const isTimeOfDay = value.getUTCFullYear() < 1900;
  return isTimeOfDay ? value.toISOString().slice(11, 16) : value.toISOString().slice(0, 10);
}

export async function readWorkbook(fileName: string, content: Buffer) {
  try {
    if (getUnpackedByteCount(content) > MAX_UNPACKED_BYTES)
      throw new ImportError(REFUSALS.tooMuchContent, fileName);
    const sheets = (await readXlsxFile(content)).filter(({ data }) => data.length > 0);
    return sheets.map(({ sheet, data }) => ({
      name: sheets.length > 1 ? `${fileName} [${sheet}]` : fileName,
      rows: data.map((row) => row.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError(REFUSALS.damagedWorkbook, fileName);
  }
}
