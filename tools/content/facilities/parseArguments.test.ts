import { parseArguments } from './parseArguments';

describe('parseArguments', () => {
  it('reads a saved CSV when given one', () => {
    expect(parseArguments(['saved.csv'])).toMatchObject({ source: { csvPath: 'saved.csv' } });
  });

  it('takes the endpoint, the output and the minimum count from options', () => {
    expect(
      parseArguments(['--endpoint', 'http://127.0.0.1', '--output', 'a.json', '--min-count', '3']),
    ).toEqual({
      source: { endpoint: 'http://127.0.0.1' },
      outputPath: 'a.json',
      minFacilityCount: 3,
    });
  });

  it('refuses two sources', () => {
    expect(() => parseArguments(['saved.csv', '--endpoint', 'http://127.0.0.1'])).toThrow('either one CSV');
  });

  it.each(['0', 'many'])('refuses the minimum count %s', (count) => {
    expect(() => parseArguments(['--min-count', count])).toThrow('--min-count must be a positive integer');
  });
});
