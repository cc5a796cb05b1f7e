import { SEXES } from '@salpim/domain/user';
import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import { languageSchema } from './schemas';
import { nicknameSchema, userSchema } from './user';

export const MINIMUM_AGE = 14;

export const profileSchema = z.object({
  nickname: nicknameSchema,
  birthYear: z.number().int().min(1900).max(2199).nullable(),
  sex: z.enum(SEXES).nullable(),
});

const userUpdateSchema = profileSchema
  .extend({ language: languageSchema, emailNotifications: z.boolean() })
  .partial();
export type UserUpdate = z.output<typeof userUpdateSchema>;

export const accountEndpoints = {
  getMe: defineEndpoint({
    method: 'GET',
    path: '/v1/me',
    summary: 'Get the signed-in user',
    access: 'account',
    response: userSchema,
  }),
  updateMe: defineEndpoint({
    method: 'PATCH',
    path: '/v1/me',
    summary: 'Change the profile or settings of the signed-in user',
    access: 'member',
    body: userUpdateSchema,
    response: userSchema,
  }),
  exportData: defineEndpoint({
    method: 'GET',
    path: '/v1/me/export',
    summary: 'Get everything stored about the signed-in user',
    access: 'member',
    response: z.looseObject({
      exportedAt: z.iso.datetime(),
      profile: userSchema.extend({ consentedAt: z.iso.datetime().nullable() }),
    }),
  }),
  requestDeletion: defineEndpoint({
    method: 'POST',
    path: '/v1/me/deletion',
    summary: 'Mark the account for erasure',
    access: 'account',
    response: userSchema,
  }),
  cancelDeletion: defineEndpoint({
    method: 'DELETE',
    path: '/v1/me/deletion',
    summary: 'Cancel a pending deletion',
    access: 'account',
    response: userSchema,
  }),
  getServiceInfo: defineEndpoint({
    method: 'GET',
    path: '/v1/service',
    summary: 'Get the name and contact of the service operator',
    access: 'public',
    response: z.object({ operatorName: z.string(), operatorContact: z.string() }),
  }),
};

export const accountErrors = defineErrors({
  under_minimum_age: {
    status: 422,
    ko: `만 ${MINIMUM_AGE}세 이상만 이용할 수 있어요. 출생 연도를 확인해 주세요.`,
    en: `You must be ${MINIMUM_AGE} or older. Check the year of birth.`,
  },
  last_operator: {
    status: 422,
    ko: '마지막 운영자예요. 먼저 다른 운영자를 지정해 주세요.',
    en: 'This is the last operator. Appoint another one first.',
  },
});
