import type { ParsedAddress } from '@salpim/domain/address';
import { getDistanceM } from '@salpim/domain/distance';
import type { Coordinates } from '@salpim/domain/facility';
import { toTermKey } from '@salpim/domain/medical-terms';
import type { StationRow } from '../facilities.repo';
import { addToGroup } from '../maps';
import type { AreaEntry } from './area-entry';
import { describeAreaName, formatAreaPath, listDistrictPath, romanizeName } from './area-names';

interface Station extends Coordinates {
  /** The name without 역 or a parenthesised second name. */
  stem: string;
  lines: Set<string>;
}

// Rows of one name within this distance are the platforms of one interchange.
const INTERCHANGE_RADIUS_M = 1500;
// A station ranks like a neighbourhood with this many facilities.
const STATION_WEIGHT = 100;

function mergeInterchanges(rows: StationRow[]): Station[] {
  const stationsByStem = new Map<string, Station[]>();
  for (const { name, line, lat, lng } of rows) {
    const stem = name.replace(/\(.*/, '').trim().replace(/역$/, '');
    const interchange = stationsByStem
      .get(stem)
      ?.find((station) => getDistanceM(station, { lat, lng }) <= INTERCHANGE_RADIUS_M);
    if (interchange) interchange.lines.add(line);
    else addToGroup(stationsByStem, stem, { stem, lat, lng, lines: new Set([line]) });
  }
  return [...stationsByStem.values()].flat();
}

function translateLine(line: string): string {
  const [, city = '', lineNumber] = /^(\D*)(\d+)호선/.exec(line) ?? [];
  if (lineNumber) return `${romanizeName(city)} Line ${lineNumber}`.trim();
  return line && `${romanizeName(line.replace(/선$/, ''))} Line`;
}

function formatDetail(district: string, lines: string[]): string {
  return [district, [...new Set(lines)].join(', ')].filter(Boolean).join(' · ');
}

/** Station files have no addresses, so `findAddress` supplies the district of each station. */
export function* generateStationEntries(
  rows: StationRow[],
  findAddress: (station: Coordinates) => ParsedAddress,
): Generator<AreaEntry> {
  for (const { stem, lines, lat, lng } of mergeInterchanges(rows)) {
    const parents = listDistrictPath(findAddress({ lat, lng })).map(describeAreaName);
    const district = formatAreaPath(parents);
    const romanizedStem = romanizeName(stem);
    const label = { ko: `${stem}역`, en: `${romanizedStem} Station` };
    yield {
      type: 'station',
      name: label.ko,
      label,
      detail: {
        ko: formatDetail(district.ko, [...lines]),
        en: formatDetail(district.en, [...lines].map(translateLine)),
      },
      keys: [label.ko, label.en, stem, romanizedStem].map(toTermKey),
      parentKeys: parents.flatMap((parent) => parent.keys),
      weight: STATION_WEIGHT,
      hasSubareas: false,
      lat,
      lng,
    };
  }
}
