import { SPECIALTIES } from '@salpim/domain/specialties';
import { useFormatters } from './format';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export function createOptions<const Value extends string>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}

export function useSpecialtyOptions() {
  return createOptions(SPECIALTIES, useFormatters().formatSpecialty);
}
