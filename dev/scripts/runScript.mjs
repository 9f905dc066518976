/** A missing prerequisite. Its message is one line that says what to do. */
export class SetupError extends Error {}

/** Runs a script's `main` function and prints a SetupError without a stack trace. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
}
