import { router } from 'expo-router';
import { useEffect } from 'react';
import { watchMedications } from './watch-medications';

export function MedicationEffects() {
  useEffect(() => watchMedications(() => router.navigate('/medications')), []);
  return null;
}
