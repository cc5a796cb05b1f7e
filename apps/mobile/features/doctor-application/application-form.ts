import { doctorApplicationInputSchema, doctorApplicationSchema } from '@salpim/contract/doctors';
import { useSchemaForm } from '../../lib/forms';

// The form holds the whole hospital, so that it can show the name and address.
const applicationFormSchema = doctorApplicationInputSchema
  .omit({ hospitalId: true })
  .extend({ hospital: doctorApplicationSchema.shape.hospital })
  .transform(({ hospital, ...fields }) => ({ ...fields, hospitalId: hospital.id }));

export function useApplicationForm() {
  return useSchemaForm(applicationFormSchema, {
    realName: '',
    licenceNumber: '',
    specialty: undefined,
    hospital: undefined,
  });
}

export type ApplicationForm = ReturnType<typeof useApplicationForm>;
