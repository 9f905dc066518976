import { ApiError } from './ApiError';

/**
 * Supplies bearer tokens. The first one registers the user and later ones are issued for the
 * recovery code, so a deleted user is never registered again. Concurrent callers share a request.
 */
export function createTokenProvider({ publicApi, identity, getLanguage, onUserDeleted }) {
  let pendingRequest = null;

  async function requestToken() {
    const { userId, recoveryCode, displayName, isRegistered, isOnboarded } =
      identity.store.getState();
    if (!isOnboarded) throw new ApiError({ code: 'not_onboarded' });
    const isSameIdentity = () => identity.store.getState().userId === userId;

    try {
      const { token } = isRegistered
        ? await publicApi.createToken({ body: { recoveryCode } })
        : await publicApi.createUser({
            body: { id: userId, recoveryCode, displayName, language: getLanguage() },
          });
      if (!isSameIdentity()) throw new ApiError({ code: 'identity_changed' });
      await identity.update({ token, isRegistered: true });
      return token;
    } catch (error) {
      if (error.code === 'recovery_code_not_found' && isSameIdentity()) await onUserDeleted();
      // Without a status, the queue does not mistake this failure for a refusal of its own write.
      throw error.status ? new ApiError({ code: error.code, cause: error }) : error;
    }
  }

  async function renewToken(rejectedToken) {
    const { token } = identity.store.getState();
    if (token && token !== rejectedToken) return token;
    pendingRequest ??= requestToken().finally(() => {
      pendingRequest = null;
    });
    return pendingRequest;
  }

  return { getToken: () => renewToken(null), renewToken };
}
