import { parseCoordinates, parseInteger } from '../files/cell-values';
import type { Table } from '../files/table';
import { ImportError, REFUSALS } from '../import-error';

export function parseStations(table: Table) {
  const keyColumn = table.requireColumn('역사_ID');
  const nameColumn = table.requireColumn('역사명');
  const lineColumn = table.requireColumn('호선');
  const latColumn = table.requireColumn('위도');
  const lngColumn = table.requireColumn('경도');

  const stations = table.listCompleteRows(keyColumn, nameColumn).flatMap((row) => {
    const name = nameColumn.readText(row);
    const coordinates = parseCoordinates(latColumn.readText(row), lngColumn.readText(row));
    if (!coordinates) {
      table.addNote('no_coordinates', name);
      return [];
    }
    // A spreadsheet saves the id "0150" as 150.
    const keyText = keyColumn.readText(row);
    const sourceKey = String(parseInteger(keyText) ?? keyText);
    return { sourceKey, name, line: lineColumn.readText(row), ...coordinates };
  });
  if (stations.length === 0) throw new ImportError(REFUSALS.noUsableCoordinates, table.name);
  return {
    layout: 'stations' as const,
    records: table.indexRecords(stations.map((station) => [station.sourceKey, station] as const)),
  };
}
