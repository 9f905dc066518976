import assert from 'node:assert/strict';
import { test } from 'node:test';

import { executeSql } from '../../dev/scripts/privateServices.mjs';
import {
  claimParts,
  createGroup,
  createUser,
  getBoard,
  joinGroup,
  openPhone,
  registerUser,
  waitUntil,
} from '../support/index.mjs';
import { startDeployment } from './deployment.mjs';
import { startWriteStream } from './writeStream.mjs';

const WRITER_COUNT = 4;
const PARTS_PER_WRITER = 24;
const STREAM_PART_COUNT = WRITER_COUNT * PARTS_PER_WRITER;
const WRITE_COUNT_BEFORE_FAULT = 20;
// Longer than the app's longest reconnection delay, and shorter than its periodic board refetch.
const CONVERGENCE_TIMEOUT_MS = 25_000;

const FAULTS = {
  'a killed server': ({ servers }) => servers[0],
  'a PostgreSQL restart': ({ postgres }) => ({ ...postgres, stop: () => postgres.stop('SIGINT') }),
  'a PostgreSQL crash': ({ postgres }) => ({ ...postgres, stop: () => postgres.stop('SIGQUIT') }),
  'a Redis restart': ({ redis }) => ({ ...redis, stop: () => redis.stop('SIGKILL') }),
};

async function addMember({ apiUrl }, group, displayName) {
  const user = await registerUser(apiUrl, { displayName });
  await joinGroup(user, group);
  return user;
}

async function openBoard(user, group, options) {
  const phone = await openPhone({ user, apiUrl: user.apiUrl, ...options });
  await phone.getText(group.name).click();
  await phone.getButton('Bab 1, open').waitFor();
  return phone;
}

/** A phone and two writers on each server. The admin, on the first server, holds bab 100. */
async function createScenario(servers) {
  const admin = await registerUser(servers[0].apiUrl, { displayName: 'Ayşe' });
  const group = await createGroup(admin, { book: 'cevsen' });
  await claimParts(admin, group, [100]);
  const { parts } = await getBoard(admin, group);
  const writers = [];
  for (let index = 0; index < WRITER_COUNT; index += 1) {
    writers.push({
      user: await addMember(servers[index % 2], group, `Writer ${index}`),
      parts: parts.slice(index * PARTS_PER_WRITER, (index + 1) * PARTS_PER_WRITER),
    });
  }
  const member = await addMember(servers[1], group, 'Ali');
  const phones = [await openBoard(admin, group), await openBoard(member, group)];
  return { admin, group, writers, phones };
}

/** A claim and then a mark raise the version by 2; a mark after a lost claim raises it by 1. */
function assertWritesAreStored(board, writers, acknowledgedParts) {
  for (const { user, parts } of writers) {
    for (const part of parts) {
      const { state, claimedBy, version } = board.parts[part.index - 1];
      assert.deepEqual([state, claimedBy, version], ['read', user.id, part.version + 2]);
    }
  }
  for (const { index, claimedAt, readAt } of acknowledgedParts) {
    assert.equal(board.parts[index - 1].claimedAt, claimedAt);
    if (readAt) assert.equal(board.parts[index - 1].readAt, readAt);
  }
}

function waitForCells(phones, labelPattern, expectedCount) {
  const hasCells = async (phone) =>
    (await phone.page.getByLabel(labelPattern).count()) === expectedCount;
  return Promise.all(
    phones.map((phone) => waitUntil(() => hasCells(phone), CONVERGENCE_TIMEOUT_MS)),
  );
}

for (const [faultName, selectService] of Object.entries(FAULTS)) {
  test(`writes are kept and open boards converge after ${faultName}`, async (testContext) => {
    const deployment = await startDeployment(testContext);
    const service = selectService(deployment);
    const { admin, group, writers, phones } = await createScenario(deployment.servers);
    await phones[0].getButton('Bab 100, taken by you').click();
    const stream = startWriteStream(writers);
    await waitUntil(() => stream.acknowledgedParts.length >= WRITE_COUNT_BEFORE_FAULT);

    await service.stop();
    assert.ok(stream.acknowledgedParts.length < 2 * STREAM_PART_COUNT, 'The stream ended early.');
    await phones[0].getText('Mark read (print)').click();
    await phones[0].getButton(/^Bab 100, read by you/).waitFor();
    await service.start();
    await stream.finished;

    assertWritesAreStored(await getBoard(admin, group), writers, stream.acknowledgedParts);
    await waitForCells(phones, /^Bab \d+, read by Writer \d$/, STREAM_PART_COUNT);
    await waitForCells(phones, /^Bab 100, read by (you|Ayşe)$/, 1);
    await claimParts(writers[0].user, group, [99]);
    await waitForCells(phones, /^Bab 99, taken by Writer 0$/, 1);
  });
}

test('an open board shows a committed change whose event was never published', async () => {
  const user = await createUser('Ayşe');
  const group = await createGroup(user, { book: 'cevsen' });
  const phone = await openBoard(user, group, { time: new Date() });
  // The refetch that follows the subscription must not be the one that finds the change.
  await phone.page.waitForTimeout(2000);
  await executeSql(
    process.env.E2E_DATABASE_URL,
    `UPDATE parts SET state = 'claimed', claimed_by = :'user_id', claimed_at = now(), version = 2
      WHERE round_id = :'round_id' AND index = 5`,
    { user_id: user.id, round_id: group.currentRoundId },
  );

  await phone.page.clock.fastForward('01:00');

  await phone.getButton('Bab 5, taken by you').waitFor();
});
