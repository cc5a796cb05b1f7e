import type { Facility } from '@salpim/contract/facilities';
import type { FacilitySearchQuery } from '@salpim/contract/facility-query';
import type { FacilityKind, Screening } from '@salpim/domain/facility';
import type { Specialty } from '@salpim/domain/specialties';

/** A property that a search can require. Each tag has its own spatial index. */
export type Tag =
  | 'active'
  | FacilityKind
  | `closed:${FacilityKind}`
  | 'general'
  | 'emergency'
  | `screening:${Screening}`
  | `specialty:${Specialty}`
  | `specialist:${Specialty | 'any'}`;

/** A closed facility has one tag, which no public search asks for. */
export function listFacilityTags(facility: Facility): Tag[] {
  if (facility.closedAt) return [`closed:${facility.kind}`];
  const tags: Tag[] = ['active', facility.kind];
  if (facility.kind === 'pharmacy') return tags;
  if (facility.category === 'general' || facility.category === 'advanced') tags.push('general');
  if (facility.hasEmergencyRoom) tags.push('emergency');
  if (facility.specialists.length > 0) tags.push('specialist:any');
  for (const screening of facility.screenings) tags.push(`screening:${screening}`);
  for (const specialty of facility.specialties) tags.push(`specialty:${specialty}`);
  for (const specialty of facility.specialists) tags.push(`specialist:${specialty}`);
  return tags;
}

/** `textSpecialty` is the specialty that the search text names. */
export function listRequiredTags(
  query: Partial<FacilitySearchQuery>,
  textSpecialty?: Specialty,
): Tag[] {
  if (query.kind === 'pharmacy') return ['pharmacy'];
  const tags: Tag[] = [];
  if (query.general) tags.push('general');
  if (query.emergency) tags.push('emergency');
  if (query.specialty) tags.push(`specialty:${query.specialty}`);
  if (query.specialist) tags.push(`specialist:${query.specialty ?? textSpecialty ?? 'any'}`);
  for (const screening of query.screening ?? []) tags.push(`screening:${screening}`);
  // Each of the tags above implies an active hospital.
  return tags.length > 0 ? tags : [query.kind ?? 'active'];
}
