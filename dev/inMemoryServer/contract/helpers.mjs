import assert from 'node:assert/strict';
import { createRequire } from 'node:module';

import {
  createGroup,
  getBoard,
  joinGroup,
  registerUser,
  sendRequest,
} from '../../scripts/apiClient.mjs';

/** The app's generated response schemas. */
export const schemas = createRequire(import.meta.url)('../../../src/api/generated/zod.gen.js');

/** Creates a group with three members; `part` is its first part. */
export async function setUpGroup(apiUrl, settings) {
  const admin = await registerUser(apiUrl);
  const member = await registerUser(apiUrl);
  const otherMember = await registerUser(apiUrl);
  const group = await createGroup(admin, settings);
  await joinGroup(member, group);
  await joinGroup(otherMember, group);
  const { parts } = await getBoard(admin, group);
  return { admin, member, otherMember, group, part: parts[0] };
}

export function sendPartAction(user, action, { id, version }) {
  const mark = action === 'read' && { viaPrint: true, readAt: new Date().toISOString() };
  return sendRequest(user, 'POST', `/api/parts/${id}/${action}`, { version, ...mark });
}

/** Applies `actions` in order and resolves to the resulting part. */
export async function applyPartActions(user, actions, part) {
  let currentPart = part;
  for (const action of actions) {
    const { status, body } = await sendPartAction(user, action, currentPart);
    assert.equal(status, 200);
    currentPart = schemas.zPartPublic.parse(body);
  }
  return currentPart;
}

export function assertRefusal({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual([status, body.code], [expectedStatus, expectedCode]);
}

export function countOwnedParts(parts, users) {
  return users.map((user) => parts.filter((part) => part.claimedBy === user.id).length);
}
