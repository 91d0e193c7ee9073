/** Prints the message of `error` without a stack trace, and ends the process. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
