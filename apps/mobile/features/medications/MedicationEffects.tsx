export function MedicationEffects() {
  return null;
}
