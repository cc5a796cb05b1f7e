export const POINT_REASONS = ['quiz_correct', 'dose_streak', 'redeem', 'admin'] as const;
