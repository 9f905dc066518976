import { registerUser } from '../../dev/scripts/apiClient.mjs';

export * from '../../dev/scripts/apiClient.mjs';

/** Registers a user on the test server. */
export function createUser(displayName, profile) {
  return registerUser(process.env.E2E_API_URL, { displayName, ...profile });
}
