/** An error in the arguments, environment or files given to a command. Its message says what to change. */
export class UsageError extends Error {}

/** Runs the body of a command. A UsageError is printed without a stack trace and sets exit code 2. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof UsageError)) throw error;
    console.error(error.message);
    process.exitCode = 2;
  }
}
