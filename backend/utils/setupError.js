/** A fault that the person running a command can fix. Its message says how. */
export class SetupError extends Error {}

/** Runs a command, and shows a SetupError without a stack trace. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
