import { hasAccess, type Access } from '@salpim/contract/access';
import type { ConsoleSession } from '@salpim/contract/auth-staff';
import { create } from 'zustand';

interface SessionState {
  /** Held in memory only. The refresh cookie restores it after a page load. */
  session: ConsoleSession | null;
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function getSession(): ConsoleSession | null {
  return useSessionStore.getState().session;
}

export function useHasAccess(access: Access): boolean {
  return useSessionStore(({ session }) => session !== null && hasAccess(session.user, access));
}
