import { z } from 'zod';
import { defineRoutes, done, id } from './route';
import { credentials, refreshInput, tokens } from './users';

export const STAFF_ROLES = ['owner', 'operator'] as const;

export const staffMember = z.object({ id, email: z.string(), name: z.string(), role: z.enum(STAFF_ROLES) });
export type StaffMember = z.output<typeof staffMember>;

export const staffRoutes = defineRoutes({
  staffSignIn: {
    method: 'POST',
    path: '/staff/sign-in',
    access: 'public',
    summary: 'Signs a staff member in',
    input: credentials,
    reply: tokens,
  },
  staffRefresh: {
    method: 'POST',
    path: '/staff/refresh',
    access: 'public',
    summary: 'Trades a staff refresh token for new tokens',
    input: refreshInput,
    reply: tokens,
  },
  staffSignOut: {
    method: 'POST',
    path: '/staff/sign-out',
    access: 'public',
    summary: 'Ends the staff session that the refresh token belongs to',
    input: refreshInput,
    reply: done,
  },
  getStaffMe: {
    method: 'GET',
    path: '/staff/me',
    access: 'operator',
    summary: 'Returns the signed-in staff member',
    reply: staffMember,
  },
});
