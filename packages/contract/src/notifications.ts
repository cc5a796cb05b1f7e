import type { LocalizedText } from '@salpim/domain/language';
import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createListSchema, idParamsSchema, okSchema, pageQuerySchema } from './schemas';

export const NOTIFICATION_KINDS = [
  'question_answered',
  'question_rejected',
  'gift_sent',
  'gift_cancelled',
  'doctor_verified',
  'doctor_refused',
  'doctor_revoked',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Shown in the app and sent by e-mail, so a title never holds health text. */
export const NOTIFICATION_TITLES: Record<NotificationKind, LocalizedText> = {
  question_answered: { ko: '질문에 의사의 답변이 달렸어요', en: 'A doctor answered your question' },
  question_rejected: { ko: '질문이 게시되지 않았어요', en: 'Your question was not published' },
  gift_sent: { ko: '선물이 도착했어요', en: 'Your gift has been sent' },
  gift_cancelled: {
    ko: '선물 신청이 취소되어 포인트를 돌려드렸어요',
    en: 'Your gift order was cancelled and refunded',
  },
  doctor_verified: { ko: '의사 면허가 확인됐어요', en: 'Your licence has been verified' },
  doctor_refused: { ko: '의사 인증 신청이 반려됐어요', en: 'Your doctor application was refused' },
  doctor_revoked: { ko: '의사 인증이 해제됐어요', en: 'Your doctor verification was revoked' },
};

/** Counting stops here, and the bell shows "99+". */
export const MAX_UNREAD_COUNT = 100;

const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  /** The id of the question or gift order. */
  targetId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  isRead: z.boolean(),
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/me/notifications',
    summary: 'List notifications, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createListSchema(notificationSchema),
  }),
  countUnread: defineEndpoint({
    method: 'GET',
    path: '/v1/me/notifications/unread-count',
    summary: `Count unread notifications, up to ${MAX_UNREAD_COUNT}`,
    access: 'member',
    response: z.object({ count: z.number().int() }),
  }),
  markAllRead: defineEndpoint({
    method: 'POST',
    path: '/v1/me/notifications/read',
    summary: 'Mark every notification as read',
    access: 'member',
    response: okSchema,
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/v1/me/notifications/:id/read',
    summary: 'Mark a notification as read',
    access: 'member',
    params: idParamsSchema,
    response: okSchema,
  }),
};
