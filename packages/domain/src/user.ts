export const ROLES = ['member', 'doctor', 'editor', 'operator'] as const;
export type Role = (typeof ROLES)[number];

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];
