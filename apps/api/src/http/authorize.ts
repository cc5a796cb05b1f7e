import { hasAccess, type Access } from '@salpim/contract/access';
import { commonErrors } from '@salpim/contract/errors';
import type { User } from '@salpim/contract/user';
import { HttpError } from '../common/http-error';
import type { Services } from '../common/services';
import { findUserByAccessToken } from '../modules/auth/session.service';

/** Returns the caller, or null for a guest. Throws 401 or 403 when `access` is not met. */
export async function authorizeRequest(
  services: Services,
  access: Access,
  authorization: string | undefined,
): Promise<User | null> {
  if (access === 'public') return null;
  if (access === 'optional' && !authorization) return null;

  const accessToken = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const user = accessToken ? await findUserByAccessToken(services, accessToken) : undefined;
  if (!user) throw new HttpError(commonErrors.unauthenticated);

  if (user.deletionRequestedAt && access !== 'account') {
    if (access === 'optional') return null;
    throw new HttpError(commonErrors.deletion_pending);
  }
  if (!hasAccess(user, access)) {
    throw new HttpError(
      access === 'doctor' ? commonErrors.doctor_unverified : commonErrors.forbidden,
    );
  }
  return user;
}
