export const NOTIFICATION_KINDS = [
  'question_answered',
  'question_rejected',
  'gift_sent',
  'gift_cancelled',
  'doctor_verified',
  'doctor_refused',
] as const;
