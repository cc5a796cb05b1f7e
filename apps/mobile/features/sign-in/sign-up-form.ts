import { nicknameSchema } from '@salpim/contract/user';
import { z } from 'zod';
import { useSchemaForm } from '../../lib/forms';

const consentSchema = z.boolean().refine((isGiven) => isGiven);

const signUpFormSchema = z.object({
  nickname: nicknameSchema,
  consents: z.object({ terms: consentSchema, healthData: consentSchema, age: consentSchema }),
});

export function useSignUpForm() {
  return useSchemaForm(signUpFormSchema, {
    nickname: '',
    consents: { terms: false, healthData: false, age: false },
  });
}

export type SignUpForm = ReturnType<typeof useSignUpForm>;
