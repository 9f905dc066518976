import { getRandomBytes, randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { encodeRecoveryCode, RECOVERY_CODE_LENGTH } from '../utils/codes';
import { createSerialRunner } from '../utils/createSerialRunner';

export const IDENTITY_STORAGE_KEY = 'halka.identity';
const IDENTITY_VERSION = 1;

function generateIdentity() {
  return {
    userId: randomUUID(),
    recoveryCode: encodeRecoveryCode(getRandomBytes(RECOVERY_CODE_LENGTH)),
    displayName: '',
    token: null,
    isRegistered: false,
    isOnboarded: false,
  };
}

/**
 * The phone's identity, kept as one secure storage entry so that its fields change atomically.
 * It is generated before onboarding, so the recovery code shown there survives a kill.
 */
export function createIdentity(secureStorage) {
  const store = createStore(() => ({}));
  const runSerially = createSerialRunner();

  const update = (changes) =>
    runSerially(async () => {
      const state = { ...store.getState(), ...changes };
      const entry = JSON.stringify({ version: IDENTITY_VERSION, state });
      await secureStorage.setItem(IDENTITY_STORAGE_KEY, entry);
      store.setState(state);
    });

  const reset = () => update(generateIdentity());

  async function load() {
    const entry = await secureStorage.getItem(IDENTITY_STORAGE_KEY);
    if (entry) store.setState(JSON.parse(entry).state);
    else await reset();
  }

  return { store, load, update, reset };
}
