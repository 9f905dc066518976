import { registerUser } from '../scripts/apiClient.mjs';

export * from '../scripts/apiClient.mjs';

/** Registers a user on the server that Jest started. */
export function createUser(displayName, profile) {
  return registerUser(process.env.TEST_API_URL, { displayName, ...profile });
}
