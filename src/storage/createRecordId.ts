const RADIX = 36;
const PART_LENGTH = 8;

/** 82 random bits in letters and digits, which are safe in keys and file names. Not a secret. */
export function createRecordId(): string {
  return createPart() + createPart();
}

function createPart(): string {
  return Math.floor(Math.random() * RADIX ** PART_LENGTH)
    .toString(RADIX)
    .padStart(PART_LENGTH, '0');
}
