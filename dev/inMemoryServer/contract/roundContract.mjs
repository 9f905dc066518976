import assert from 'node:assert/strict';
import { it } from 'node:test';

import * as api from '../../scripts/apiClient.mjs';
import {
  applyPartActions,
  assertRefusal,
  countOwnedParts,
  sendPartAction,
  setUpGroup,
} from './helpers.mjs';

function requestNextRound(user, { id, currentRoundId }) {
  return api.sendRequest(user, 'POST', `/api/groups/${id}/rounds`, { currentRoundId });
}

export function defineRoundContract(getApiUrl) {
  /** The admin reads every part. */
  async function setUpCompleteRound(settings) {
    const fixture = await setUpGroup(getApiUrl(), settings);
    await api.markPartsRead(fixture.admin, fixture.group, api.listIndexes(1, 100));
    const { round, parts } = await api.getBoard(fixture.admin, fixture.group);
    return { ...fixture, round, part: parts[0] };
  }

  it('completes a round when every part is read', async () => {
    const { round } = await setUpCompleteRound();

    assert.equal(round.status, 'complete');
  });

  it('makes a complete round active again on undo', async () => {
    const { admin, group, part } = await setUpCompleteRound();

    await applyPartActions(admin, ['undo'], part);

    assert.equal((await api.getBoard(admin, group)).round.status, 'active');
  });

  it('refuses a new round before completion', async () => {
    const { admin, group } = await setUpGroup(getApiUrl());

    assertRefusal(await requestNextRound(admin, group), 409, 'round_not_complete');
  });

  it('refuses a new round from a member who is not the admin', async () => {
    const { member, group } = await setUpGroup(getApiUrl());

    assertRefusal(await requestNextRound(member, group), 403, 'admin_required');
  });

  it('starts one round for a repeated request', async () => {
    const { admin, group } = await setUpCompleteRound();
    await requestNextRound(admin, group);

    const { body } = await requestNextRound(admin, group);

    assert.equal(body.round.number, 2);
  });

  it('refuses undo once the next round has started', async () => {
    const { admin, group, part } = await setUpCompleteRound();
    await requestNextRound(admin, group);

    assertRefusal(await sendPartAction(admin, 'undo', part), 409, 'round_closed');
  });

  it('accepts a repeated mark once the next round has started', async () => {
    const { admin, group, part } = await setUpCompleteRound();
    await requestNextRound(admin, group);

    assert.equal((await sendPartAction(admin, 'read', part)).status, 200);
  });

  it('splits the next equal round into 34, 33 and 33 babs', async () => {
    const settings = { book: 'cevsen', mode: 'equal', expectedMembers: 1 };
    const { admin, member, otherMember, group } = await setUpCompleteRound(settings);

    const { parts } = await api.startNextRound(admin, group);

    assert.deepEqual(countOwnedParts(parts, [admin, member, otherMember]), [34, 33, 33]);
  });

  it('continues the rotation in the next in-turn round', async () => {
    const settings = { book: 'cevsen', mode: 'turn' };
    const { admin, member, otherMember, group } = await setUpCompleteRound(settings);

    const { parts } = await api.startNextRound(admin, group);

    assert.deepEqual(
      parts.slice(0, 3).map((part) => part.claimedBy),
      [member.id, otherMember.id, admin.id],
    );
  });
}
