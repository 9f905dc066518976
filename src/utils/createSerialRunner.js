/** Returns a function that runs asynchronous tasks one at a time, in the order of its calls. */
export function createSerialRunner() {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
