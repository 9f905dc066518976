import fc from 'fast-check';

import { createPlan, listReadDays } from '../../dev/scripts/planApiClient.mjs';
import { claimParts, createGroup, createUser, getBoard } from '../../dev/testing/api';
import { FAULTS, startPhone } from '../../dev/testing/testPhone';
import { buildMarkWrite } from './planWrites';

// Each phone toggles its own parts and plan days, so the last intent is known. Both mark the
// shared part, which must be read exactly once.
const INDEXES_BY_PHONE = [
  [1, 2],
  [3, 4],
];
const SHARED_INDEX = 5;
const PART_INDEXES = [...INDEXES_BY_PHONE.flat(), SHARED_INDEX];

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  target: fc.constantFrom('part', 'part', 'part', 'planDay', 'sharedPart'),
  slot: fc.nat(1),
  isConnected: fc.constantFrom(true, true, true, false),
  faultNames: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 2 }),
  /** The number of storage calls and requests after which the app is killed. */
  killAfter: fc.option(fc.nat(5), { freq: 2 }),
});

async function createWorld() {
  const user = await createUser('Ayşe');
  const [group, plan] = await Promise.all([createGroup(user), createPlan(user)]);
  await claimParts(user, group, PART_INDEXES);
  const phones = [await startPhone({ user }), await startPhone({ user })];
  await Promise.all(phones.map((phone) => phone.loadBoard(group)));
  const intentCounts = Object.fromEntries(PART_INDEXES.map((index) => [index, 0]));
  return { user, group, plan, phones, intentCounts, readDays: new Set() };
}

const getExpectedState = ({ intentCounts }, index) =>
  intentCounts[index] % 2 === 1 ? 'read' : 'claimed';

function enqueueIntent(world, { phoneIndex, target, slot }) {
  const { group, plan, phones, intentCounts, readDays } = world;
  const phone = phones[phoneIndex];
  const index = INDEXES_BY_PHONE[phoneIndex][slot];
  if (target === 'planDay') {
    const isRead = !readDays.delete(index);
    if (isRead) readDays.add(index);
    const source = { type: 'plan', planId: plan.id, day: index };
    return phone.runtime.queue.enqueue([buildMarkWrite({ source }, isRead)]);
  }
  if (target === 'sharedPart') {
    intentCounts[SHARED_INDEX] = 1;
    return phone.markPart(group, SHARED_INDEX);
  }
  intentCounts[index] += 1;
  return phone.markPart(group, index, getExpectedState(world, index) === 'read' ? 'read' : 'undo');
}

async function runStep(world, step) {
  const phone = world.phones[step.phoneIndex];
  phone.setConnected(false);
  await enqueueIntent(world, step);
  phone.writeFaults = step.faultNames.map((name) => FAULTS[name]);

  let remainingOperationCount = step.killAfter;
  const killed = new Promise((resolve) => {
    phone.onOperation = () => {
      if (remainingOperationCount === null || remainingOperationCount-- > 0) return;
      phone.kill();
      resolve();
    };
  });
  phone.isConnected = step.isConnected;
  const { connection, queue } = phone.runtime;
  await Promise.race([killed, connection.probeServer().then(queue.flush)]);

  phone.onOperation = null;
  phone.setConnected(false);
  if (step.killAfter !== null) await phone.restart();
}

test('no mark is lost or applied twice across faults, kills and two phones', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 16 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const world = await createWorld();
    const { user, group, phones, intentCounts, readDays } = world;
    const initialVersion = phones[0].getPart(group, SHARED_INDEX).version;

    for (const step of steps) {
      await runStep(world, step);
      for (const index of INDEXES_BY_PHONE[step.phoneIndex]) {
        const shownPart = phones[step.phoneIndex].getPart(group, index);
        expect(shownPart.state).toBe(getExpectedState(world, index));
      }
    }
    await Promise.all(phones.map((phone) => phone.drainQueue()));

    const { parts } = await getBoard(user, group);
    for (const index of PART_INDEXES) {
      expect(parts[index - 1].state).toBe(getExpectedState(world, index));
      expect(parts[index - 1].version - initialVersion).toBeLessThanOrEqual(intentCounts[index]);
    }
    expect(new Set(await listReadDays(user))).toEqual(readDays);
    expect(phones.flatMap((phone) => phone.getQueue().reports)).toEqual([]);
    phones.forEach((phone) => phone.kill());
  });

  await fc.assert(property, { seed: 20270110, numRuns: 25 });
}, 180_000);
