import { createSerialRunner } from '../utils/createSerialRunner';
import { enqueueCounterChanges, getCounters } from './readingProgress';

/**
 * Changes to counters, which work offline and resolve once persisted. They run one at a time and
 * each reads the result of the previous one, so rapid taps lose no count.
 */
export function createCounterActions(runtime) {
  const runSerially = createSerialRunner();

  /** `defaults` is the counter to start from while none is stored for its `passageId`. */
  const updateCounter = (defaults, getChanges) =>
    runSerially(async () => {
      const { passageId } = defaults;
      const counter =
        getCounters(runtime).find((entry) => entry.passageId === passageId) ?? defaults;
      const { count, target } = { ...counter, ...getChanges(counter) };
      const nextCounter = { passageId, count: Math.max(0, Math.min(count, target)), target };
      await enqueueCounterChanges(runtime, [nextCounter]);
      return nextCounter;
    });

  return {
    incrementCounter: (counter) => updateCounter(counter, ({ count }) => ({ count: count + 1 })),
    decrementCounter: (counter) => updateCounter(counter, ({ count }) => ({ count: count - 1 })),
    setCount: (counter, count) => updateCounter(counter, () => ({ count })),
    setCounterTarget: (passageId, target) =>
      updateCounter({ passageId, count: 0, target }, () => ({ target })),
    removeCounter: (passageId) =>
      runSerially(() => enqueueCounterChanges(runtime, [{ passageId, isRemoved: true }])),
  };
}
