/** A fault in an input file. Its message is one line for the user: the file, the row if any, and the cause. */
export class InputError extends Error {
  constructor(filePath: string, cause: string, rowNumber?: number) {
    const location = rowNumber === undefined ? filePath : `${filePath}, row ${rowNumber}`;
    super(`${location}: ${cause}`.replace(/\s*[\r\n]\s*/g, ' '));
  }
}
