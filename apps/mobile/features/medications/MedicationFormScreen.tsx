import { useLocalSearchParams } from 'expo-router';
import { Screen } from '../../components/ui/Screen';
import { useMedicationStore } from './data/store';
import { MedicationForm } from './form/MedicationForm';
import { MedicationsLoader } from './MedicationsLoader';

export function MedicationFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const status = useMedicationStore((state) => state.status);
  if (status === 'ready') return <MedicationForm key={id} editedId={id} />;
  return (
    <Screen>
      <MedicationsLoader />
    </Screen>
  );
}
