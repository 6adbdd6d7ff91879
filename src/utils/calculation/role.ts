export const ROLES = ['customer', 'warehouse'] as const;
export type Role = (typeof ROLES)[number];
