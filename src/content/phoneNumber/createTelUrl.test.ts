import fc from 'fast-check';
import { createTelUrl } from './createTelUrl';

describe('createTelUrl', () => {
  it('leaves out separators', () => {
    expect(createTelUrl('0570-00-8139')).toBe('tel:0570008139');
  });

  it('encodes # so that it does not start a fragment', () => {
    expect(createTelUrl('#8139')).toBe('tel:%238139');
  });

  it('passes only dialable characters, whatever the text', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(createTelUrl(text)).toMatch(/^tel:(\d|%23)*$/);
      }),
      { seed: 1 },
    );
  });
});
