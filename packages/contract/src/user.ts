import { ROLES, SEXES } from '@salpim/domain/user';
import { z } from 'zod';
import { createTextSchema, languageSchema, specialtySchema } from './schemas';

export const NICKNAME_LENGTH = { min: 1, max: 30 };
export const nicknameSchema = createTextSchema(NICKNAME_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const DOCTOR_STATUSES = ['pending', 'verified', 'refused', 'revoked'] as const;

const doctorProfileSchema = z.object({
  userId: z.string(),
  realName: z.string(),
  specialty: specialtySchema,
  hospitalId: z.string(),
  licenceVerified: z.boolean(),
  status: z.enum(DOCTOR_STATUSES),
});

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  nickname: z.string(),
  birthYear: z.number().int().nullable(),
  sex: z.enum(SEXES).nullable(),
  language: languageSchema,
  emailNotifications: z.boolean(),
  pointBalance: z.number().int(),
  createdAt: z.iso.datetime(),
  deletionRequestedAt: z.iso.datetime().nullable(),
  doctor: doctorProfileSchema.nullable(),
});
export type User = z.output<typeof userSchema>;
