/** A failure that the operator resolves from its message alone, such as a missing variable. */
export class OperatorError extends Error {}

/** Runs a command's `main`. An OperatorError prints its message without a stack trace and exits with 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
