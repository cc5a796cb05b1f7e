import type { Facility, FacilityDataSource, FacilitySummary } from '@salpim/contract/facilities';
import { SCREENINGS } from '@salpim/domain/facility';
import { getKoreaDate } from '@salpim/domain/korea-time';
import { UNLISTED_SCHEDULE } from '@salpim/domain/opening-hours';
import { encodeSchedule } from '@salpim/domain/schedule-codec';
import { getEffectiveHours } from './effective-hours';
import type { FacilityRecord } from './facilities.repo';

interface SourceRow {
  source: FacilityDataSource['source'];
  sourceDate: string;
}

function listSources({ facility, hoursRows, screeningRows, override }: FacilityRecord) {
  const operatorRows: SourceRow[] = override
    ? [{ source: 'operator', sourceDate: getKoreaDate(override.updatedAt) }]
    : [];
  const describeRows = (subject: FacilityDataSource['subject'], rows: SourceRow[]) =>
    rows.map(({ source, sourceDate }) => ({ subject, source, date: sourceDate }));
  return [
    ...describeRows('facility', [facility]),
    ...describeRows('hours', override?.schedule ? operatorRows : hoursRows),
    ...describeRows('screenings', override?.screenings ? operatorRows : screeningRows),
    ...describeRows('phone', override?.phone ? operatorRows : []),
  ];
}

/** Merges the sources and the operator's overrides. The detail and the index both use the result. */
export function toFacility(record: FacilityRecord): Facility {
  const { facility, override } = record;
  const { schedule, ...hoursDetails } = getEffectiveHours(record.hoursRows, override?.schedule);
  const screenings = override?.screenings ?? record.screeningRows.flatMap((row) => row.screenings);
  const isEditedLast = override && override.updatedAt > facility.updatedAt;
  return {
    id: String(facility.id),
    kind: facility.kind,
    category: facility.category,
    typeName: facility.typeName,
    name: facility.name,
    address: facility.address,
    phone: override?.phone ?? facility.phone,
    website: facility.website,
    lat: facility.lat,
    lng: facility.lng,
    specialties: facility.specialties,
    specialists: facility.specialistSpecialties,
    departments: facility.departments,
    bedCount: facility.bedCount,
    hasEmergencyRoom: facility.hasEmergencyRoom,
    emergencyPhone: facility.emergencyPhone,
    screenings: SCREENINGS.filter((screening) => screenings.includes(screening)),
    encodedSchedule: schedule === UNLISTED_SCHEDULE ? undefined : encodeSchedule(schedule),
    isSample: facility.source === 'sample',
    sources: listSources(record),
    closedAt: facility.closedAt?.toISOString() ?? null,
    updatedAt: (isEditedLast ? override : facility).updatedAt.toISOString(),
    ...schedule,
    ...hoursDetails,
  };
}

/** Fields that repeat between neighbouring results are adjacent, which compresses better. */
export function toFacilitySummary(facility: Facility): FacilitySummary {
  return {
    id: facility.id,
    lat: facility.lat,
    lng: facility.lng,
    address: facility.address,
    phone: facility.phone,
    name: facility.name,
    kind: facility.kind,
    category: facility.category,
    specialists: facility.specialists.length > 0 ? facility.specialists : undefined,
    hasEmergencyRoom: facility.hasEmergencyRoom || undefined,
    isSample: facility.isSample || undefined,
    sundayOpen: facility.sundayOpen || undefined,
    encodedSchedule: facility.encodedSchedule,
  };
}
