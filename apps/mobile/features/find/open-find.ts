import type { FacilityKind, Screening } from '@salpim/domain/facility';
import type { Specialty } from '@salpim/domain/specialties';
import { router } from 'expo-router';
import { DEFAULT_FILTERS } from './filters';
import { useFindStore } from './find-store';

export interface FindRequest {
  kind?: FacilityKind;
  specialty?: Specialty;
  screening?: Screening;
  sundayOpen?: boolean;
  openNow?: boolean;
  emergency?: boolean;
  q?: string;
}

/** Opens the Find tab's list with exactly these filters, around the current search centre. */
export function openFind({
  kind = 'hospital',
  specialty,
  screening,
  sundayOpen = false,
  openNow = false,
  emergency = false,
  q = '',
}: FindRequest = {}): void {
  useFindStore.setState({
    view: 'list',
    filters: {
      ...DEFAULT_FILTERS,
      kind,
      q,
      sundayOpen,
      openNow,
      emergency,
      specialty: specialty ?? null,
      screenings: screening ? [screening] : [],
    },
  });
  // From a stacked screen, `navigate` would push a second copy of the tabs.
  if (router.canDismiss()) router.dismissTo('/find');
  else router.navigate('/find');
}
