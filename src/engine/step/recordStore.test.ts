import { describe, expect, it } from 'vitest';
import { Page, RecordStore } from './recordStore';

describe('a record store', () => {
  it.each([
    [0, ['(a)(b)', '(b)']],
    [8, ['(a);#2=B(b)', '(b)']],
  ])(
    'that keeps gaps of %i bytes finds each record at its address',
    (maxGapLength, expectedTexts) => {
      const windowBytes = new TextEncoder().encode('#1=A(a);#2=B(b);');
      const store = new RecordStore(maxGapLength);
      const addresses = [store.addRange(windowBytes, 4, 7), store.addRange(windowBytes, 12, 15)];
      store.finishSegment(windowBytes);
      const texts = addresses.map((address) =>
        new TextDecoder().decode(store.getPage(address).subarray(address & Page.PositionMask)),
      );
      expect(texts).toEqual(expectedTexts);
    },
  );
});
