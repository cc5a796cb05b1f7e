import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import { createTextSchema, facilityIdSchema, specialtySchema } from './schemas';
import { DOCTOR_STATUSES } from './user';
import { withMessage } from './validation';

// Leading zeros are dropped, so that one licence has one spelling.
const licenceNumberSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/^0+/, ''))
  .refine(
    (text) => /^\d{1,7}$/.test(text),
    withMessage({
      ko: '면허번호를 숫자로만 입력해 주세요(7자리 이하).',
      en: 'Enter the licence number in digits only (up to 7).',
    }),
  );

export const doctorApplicationInputSchema = z.object({
  realName: createTextSchema({ min: 2, max: 50 }),
  licenceNumber: licenceNumberSchema,
  specialty: specialtySchema,
  hospitalId: facilityIdSchema,
});
export type DoctorApplicationInput = z.output<typeof doctorApplicationInputSchema>;

export const doctorApplicationSchema = z.object({
  realName: z.string(),
  licenceNumber: z.string(),
  specialty: specialtySchema,
  hospital: z.object({
    id: z.string(),
    name: z.string(),
    address: z.string(),
    phone: z.string().nullable(),
  }),
  status: z.enum(DOCTOR_STATUSES),
  /** Why the application was refused or the verification revoked. */
  reason: z.string().nullable(),
  appliedAt: z.iso.datetime(),
});
export type DoctorApplication = z.output<typeof doctorApplicationSchema>;

export const doctorEndpoints = {
  getApplication: defineEndpoint({
    method: 'GET',
    path: '/v1/me/doctor-application',
    summary: 'Get the doctor application of the signed-in user',
    access: 'member',
    response: z.object({ application: doctorApplicationSchema.nullable() }),
  }),
  submitApplication: defineEndpoint({
    method: 'PUT',
    path: '/v1/me/doctor-application',
    summary: 'Apply as a doctor; changed details need verifying again',
    access: 'member',
    body: doctorApplicationInputSchema,
    response: doctorApplicationSchema,
  }),
};

export const doctorErrors = defineErrors({
  hospital_unknown: {
    status: 422,
    ko: '운영 중인 병원을 목록에서 선택해 주세요.',
    en: 'Choose an operating hospital from the list.',
  },
  licence_in_use: {
    status: 422,
    ko: '다른 계정에 등록된 면허번호예요. 본인의 번호라면 운영자에게 문의해 주세요.',
    en: 'Another account uses this licence number. If it is yours, contact the operator.',
  },
});
