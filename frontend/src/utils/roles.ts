import type { Membership } from '../services/generated/api';

export type Role = Membership['role'];

export const ADMIN_ROLES: readonly Role[] = ['owner', 'admin'];
export const TEAM_ROLES: readonly Role[] = [...ADMIN_ROLES, 'member'];
export const STAFF_ROLES: readonly Role[] = [...TEAM_ROLES, 'educator'];
export const ALL_ROLES: readonly Role[] = [...STAFF_ROLES, 'client', 'learner'];
