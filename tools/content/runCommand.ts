/** Prints the command's summary, or its error without a stack trace and with exit code 1. */
export function runCommand(command: () => Promise<string>): void {
  command().then(console.log, (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
