/** Mirrors the stored shapes of src/runtime/createIdentity.js and src/store/usePreferenceStore.js. */

function createIdentityEntry({ id, recoveryCode, displayName, token }) {
  const state = {
    userId: id,
    recoveryCode,
    displayName: displayName ?? '',
    token,
    isRegistered: true,
    isOnboarded: true,
  };
  return { version: 1, state };
}

/** Returns the localStorage entries of a phone on which `user`, if given, has finished onboarding. */
export function createStorageEntries({ user, language, showTips, storage }) {
  const values = {
    'halka.preferences': { version: 1, state: { language, areTipsEnabled: showTips } },
    ...(user && { 'halka.identity': createIdentityEntry(user) }),
    ...storage,
  };
  return Object.entries(values).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}
