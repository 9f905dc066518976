import assert from 'node:assert/strict';
import { it } from 'node:test';

import { registerUser } from '../../scripts/apiClient.mjs';
import { applyPartActions, assertRefusal, sendPartAction, setUpGroup } from './helpers.mjs';

/** One member's actions, then the part's state, whether they own it, and its version increase. */
const ACCEPTED_SEQUENCES = [
  [['claim'], 'claimed', true, 1],
  [['claim', 'release'], 'open', false, 2],
  [['claim', 'read'], 'read', true, 2],
  [['read'], 'read', true, 1],
  [['read', 'read'], 'read', true, 1],
  [['read', 'undo'], 'claimed', true, 2],
  [['read', 'undo', 'undo'], 'claimed', true, 2],
];

/** One member's actions, then the action that the same member sends with the first version. */
const STALE_SEQUENCES = [
  [['claim', 'release'], 'claim'],
  [['claim'], 'release'],
  [['read', 'undo'], 'read'],
  [['read'], 'undo'],
];

export function definePartContract(getApiUrl) {
  for (const [actions, state, isOwned, versionIncrease] of ACCEPTED_SEQUENCES) {
    it(`leaves a part ${state} after ${actions.join(', ')}`, async () => {
      const { member, part } = await setUpGroup(getApiUrl());

      const result = await applyPartActions(member, actions, part);

      assert.deepEqual(
        [result.state, result.claimedBy, result.viaPrint, result.version],
        [state, isOwned ? member.id : null, state === 'read', part.version + versionIncrease],
      );
    });
  }

  for (const [actions, staleAction] of STALE_SEQUENCES) {
    it(`refuses ${staleAction} with a stale version`, async () => {
      const { member, part } = await setUpGroup(getApiUrl());
      await applyPartActions(member, actions, part);

      assertRefusal(await sendPartAction(member, staleAction, part), 409, 'part_changed');
    });
  }

  for (const action of ['claim', 'release', 'read', 'undo']) {
    it(`refuses ${action} of another member's part`, async () => {
      const { member, otherMember, part } = await setUpGroup(getApiUrl());
      const claimedPart = await applyPartActions(member, ['claim'], part);

      assertRefusal(await sendPartAction(otherMember, action, claimedPart), 409, 'part_taken');
    });
  }

  it('accepts one of two simultaneous claims', async () => {
    const { member, otherMember, part } = await setUpGroup(getApiUrl());

    const responses = await Promise.all(
      [member, otherMember].map((user) => sendPartAction(user, 'claim', part)),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });

  it("lets the admin release another member's part", async () => {
    const { admin, member, part } = await setUpGroup(getApiUrl());
    const claimedPart = await applyPartActions(member, ['claim'], part);

    assert.equal((await applyPartActions(admin, ['release'], claimedPart)).state, 'open');
  });

  it('refuses to release a read part', async () => {
    const { member, part } = await setUpGroup(getApiUrl());
    const readPart = await applyPartActions(member, ['read'], part);

    assertRefusal(await sendPartAction(member, 'release', readPart), 409, 'part_already_read');
  });

  it("refuses a non-member's claim", async () => {
    const { part } = await setUpGroup(getApiUrl());
    const user = await registerUser(getApiUrl());

    assertRefusal(await sendPartAction(user, 'claim', part), 404, 'part_not_found');
  });

  it('refuses a claim without a version', async () => {
    const { member, part } = await setUpGroup(getApiUrl());

    assertRefusal(await sendPartAction(member, 'claim', { id: part.id }), 422, 'invalid_request');
  });
}
