import { ApiError } from '../api/ApiError';

/** The operations on the user's identity: onboarding, profile, restore and deletion. */
export function createAccount({ api, publicApi, connection, identity, queue, userData }) {
  const enqueueProfileChange = (field, value) =>
    queue.enqueue([{ kind: 'profile', key: `profile:${field}`, payload: { [field]: value } }]);

  const hasPendingProfileChange = () =>
    queue.store.getState().writes.some((write) => write.kind === 'profile');

  async function hasGroupsOrPlans() {
    const lists = await Promise.all([api.listGroups(), api.listPlans()]);
    return lists.some((list) => list.length > 0);
  }

  async function deleteServerUser() {
    try {
      await api.deleteCurrentUser();
    } catch (error) {
      // An earlier attempt or another phone has already deleted the user.
      if (error.code !== 'recovery_code_not_found') throw error;
    }
  }

  return {
    completeOnboarding: (displayName) => identity.update({ displayName, isOnboarded: true }),

    async setDisplayName(displayName) {
      await enqueueProfileChange('displayName', displayName);
      await identity.update({ displayName });
    },

    async saveLanguage(language) {
      if (identity.store.getState().isOnboarded) await enqueueProfileChange('language', language);
    },

    /** Adopts a name that was set on another phone. The request also detects a deleted user. */
    async refreshProfile() {
      const previousName = identity.store.getState().displayName;
      if (hasPendingProfileChange()) return;
      const { displayName } = await api.getCurrentUser();
      const isUnchangedLocally = identity.store.getState().displayName === previousName;
      if (isUnchangedLocally && displayName !== previousName) {
        await identity.update({ displayName });
      }
    },

    /**
     * Checks `recoveryCode` and sends the current identity's queue, without switching identity.
     * The result is the argument of `restore`; `hasCurrentData` says that the user must first
     * choose what happens to the current identity.
     */
    prepareRestore: (recoveryCode) =>
      connection.requireConnection(async () => {
        const { token, user } = await publicApi.createToken({ body: { recoveryCode } });
        const { userId, isOnboarded } = identity.store.getState();
        if (user.id === userId) throw new ApiError({ code: 'recovery_code_already_active' });
        await queue.drain();
        const hasCurrentData = isOnboarded && (await hasGroupsOrPlans());
        return { recoveryCode, token, user, hasCurrentData };
      }),

    async restore({ recoveryCode, token, user }, { shouldDeleteCurrentUser = false } = {}) {
      const restoredIdentity = {
        userId: user.id,
        displayName: user.displayName,
        recoveryCode,
        token,
        isRegistered: true,
        isOnboarded: true,
      };
      await userData.switchIdentity(restoredIdentity, async () => {
        if (shouldDeleteCurrentUser) await connection.requireConnection(deleteServerUser);
      });
    },

    async deleteData() {
      await connection.requireConnection(deleteServerUser);
      await userData.eraseDevice();
    },
  };
}
