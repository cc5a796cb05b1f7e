export { MedicationFormScreen as default } from '../../features/medications/MedicationFormScreen';
