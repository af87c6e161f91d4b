/** Runs a command-line tool. An error is printed without its stack trace, and makes the exit code 1. */
export function runCommand(command: () => void | Promise<void>): void {
  Promise.resolve()
    .then(command)
    .catch((error: Error) => reportFailure(error.message));
}

/** Makes the exit code 1, and lets the remaining work continue. */
export function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}
