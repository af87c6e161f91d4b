import path from 'node:path';
import { readCsv } from './readCsv';
import { writeRecording } from './testing/writeRecording';

function readRows(content: string | Uint8Array) {
  const filePath = path.join(writeRecording({ 'input.csv': content }), 'input.csv');
  return readCsv(filePath, ['timestampMs', 'speedMps'], (row) => [
    row.getNumber('timestampMs'),
    row.getNullableNumber('speedMps'),
  ]);
}

test.each([
  ['plain', 'timestampMs,speedMps\n0,1.5\n'],
  ['Windows line ends and a byte order mark', '\uFEFFtimestampMs,speedMps\r\n0,1.5\r\n'],
  ['UTF-16 with tabs', Buffer.from('\uFEFFtimestampMs\tspeedMps\r\n0\t1.5\r\n', 'utf16le')],
  ['semicolons and decimal commas', 'timestampMs;speedMps\n0;1,5\n'],
  ['semicolons and decimal points', 'timestampMs;speedMps\n0;1.5\n'],
  ['a title above the header', 'Drive to Nagoya\n\ntimestampMs,speedMps\n0,1.5\n'],
  ['blank rows and empty trailing columns', 'timestampMs,speedMps,,\n,,,\n0,1.5,,\n\n'],
  ['quotes and spaces', '"timestampMs", speedMps\n"0", 1.5 \n'],
  ['reordered, renamed in case, and extra columns', 'note,SpeedMps,timestamp_ms\nok,1.5,0\n'],
  ['scientific notation', 'timestampMs,speedMps\n0,1.5E+00\n'],
])('reads a file saved with %s', (_description, content) => {
  expect(readRows(content)).toEqual([[0, 1.5]]);
});

test('an empty cell is unknown', () => {
  expect(readRows('timestampMs,speedMps\n0,\n')).toEqual([[0, null]]);
});

test.each([
  ['text in a number', 'timestampMs,speedMps\n0,1\n1,fast\n', 'row 3: speedMps is "fast"'],
  ['an ambiguous comma', 'timestampMs,speedMps\n"1,234",1\n', 'row 2: timestampMs is "1,234"'],
  ['a point among decimal commas', 'timestampMs;speedMps\n1.234;1,5\n', 'row 2: timestampMs is "1.234"'],
  ['an infinite number', 'timestampMs,speedMps\n0,1e999\n', 'row 2: speedMps is "1e999"'],
  ['an empty required cell', 'timestampMs,speedMps\n,1\n', 'row 2: timestampMs is empty'],
  ['a cut-off row', 'timestampMs,speedMps\n0,1\n1', 'row 3: has 1 cells, but the header has 2'],
  ['a cell too many', 'timestampMs,speedMps\n0,1,5\n', 'row 2: has 3 cells, but the header has 2'],
  ['a missing column', 'timestampMs,speed\n0,1\n', 'row 1: the header has no speedMps column'],
  ['a repeated column', 'timestampMs,speedMps,speedMps\n0,1,2\n', 'row 1: the header has two speedMps'],
  ['an unclosed quote', 'timestampMs,speedMps\n0,"1\n', 'row 2: Quote Not Closed'],
  ['no content', '', 'row 1: has no header'],
])('names the file, row and cause of %s', (_description, content, expectedMessage) => {
  expect(() => readRows(content)).toThrow(`input.csv, ${expectedMessage}`);
});

test('row numbers count title and blank rows, as a spreadsheet does', () => {
  expect(() => readRows('Title\ntimestampMs,speedMps\n\n0,x\n')).toThrow('row 4:');
});
