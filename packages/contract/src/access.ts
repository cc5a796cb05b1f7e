import type { Role } from '@salpim/domain/user';

/**
 * - `public`: anyone; the token is not read.
 * - `optional`: anyone; a token, if sent, must be valid and personalises the response.
 * - `account`: any signed-in user, including one who is pending deletion.
 * - `member`: any signed-in user who is not pending deletion.
 * - `doctor`: a verified doctor.
 * - `editor`: an editor or operator.
 * - `operator`: an operator.
 * - `staff`: a verified doctor, editor or operator.
 */
export type Access =
  'public' | 'optional' | 'account' | 'member' | 'doctor' | 'editor' | 'operator' | 'staff';

interface Principal {
  role: Role;
  doctor: { licenceVerified: boolean } | null;
}

export function hasAccess(user: Principal, access: Access): boolean {
  switch (access) {
    case 'doctor':
      return user.doctor?.licenceVerified === true;
    case 'editor':
      return user.role === 'editor' || user.role === 'operator';
    case 'operator':
      return user.role === 'operator';
    case 'staff':
      return hasAccess(user, 'doctor') || hasAccess(user, 'editor');
    case 'public':
    case 'optional':
    case 'account':
    case 'member':
      return true;
  }
}
