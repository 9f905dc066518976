/** Calls the HTTP API as a user, for the sample data and the tests. */
import { randomInt, randomUUID } from 'node:crypto';

import axios from 'axios';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RECOVERY_CODE_LENGTH = 20;

export function generateCode(length = RECOVERY_CODE_LENGTH) {
  const pickCharacter = () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)];
  return Array.from({ length }, pickCharacter).join('');
}

/** Resolves to `{ status, body }` for any status. */
export async function sendRequest({ apiUrl, token }, method, path, body) {
  const response = await axios.request({
    method,
    url: apiUrl + path,
    data: body,
    headers: token && { Authorization: `Bearer ${token}` },
    validateStatus: null,
  });
  return { status: response.status, body: response.data };
}

/** Resolves to the response body and throws for a status of 400 or more. */
export async function callApi(user, method, path, body) {
  const response = await sendRequest(user, method, path, body);
  if (response.status >= 400) {
    throw new Error(
      `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
    );
  }
  return response.body;
}

/** Resolves to the `user` that the other functions take. */
export async function registerUser(apiUrl, profile = {}) {
  const { displayName, language = 'en', recoveryCode = generateCode() } = profile;
  const body = { id: randomUUID(), recoveryCode, displayName, language };
  const { token, user } = await callApi({ apiUrl }, 'POST', '/api/users', body);
  return { ...user, apiUrl, token, recoveryCode };
}

export function createGroup(user, settings = {}) {
  const defaults = { name: 'Aile Hatmi', book: 'quran', mode: 'open', isPublic: false };
  return callApi(user, 'POST', '/api/groups', { ...defaults, ...settings });
}

export function joinGroup(user, group, hizbPlan = {}) {
  return callApi(user, 'POST', '/api/memberships', { inviteCode: group.inviteCode, ...hizbPlan });
}

export function getBoard(user, group) {
  return callApi(user, 'GET', `/api/groups/${group.id}/board`);
}

async function changeParts(user, group, indexes, action, body) {
  const { parts } = await getBoard(user, group);
  for (const { id, version } of parts.filter((part) => indexes.includes(part.index))) {
    await callApi(user, 'POST', `/api/parts/${id}/${action}`, { version, ...body });
  }
}

export function claimParts(user, group, indexes) {
  return changeParts(user, group, indexes, 'claim');
}

export function releaseParts(user, group, indexes) {
  return changeParts(user, group, indexes, 'release');
}

/** The parts must be open or claimed by `user`. */
export function markPartsRead(user, group, indexes, { viaPrint = false } = {}) {
  return changeParts(user, group, indexes, 'read', { viaPrint, readAt: new Date().toISOString() });
}

export async function startNextRound(user, group) {
  const { round } = await getBoard(user, group);
  return callApi(user, 'POST', `/api/groups/${group.id}/rounds`, { currentRoundId: round.id });
}

export async function redistributeRound(user, group) {
  const { round } = await getBoard(user, group);
  return callApi(user, 'POST', `/api/rounds/${round.id}/redistribute`);
}

/** Lists the part indexes from `firstIndex` through `lastIndex`. */
export function listIndexes(firstIndex, lastIndex) {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}
