import fc from 'fast-check';

import {formatParcelId, matchesParcelId, parseParcelId} from './parcelId';

const ITEM_ID = '7f3a91c2-04be-4d11-9a55-0123456789ab';

describe('parcel IDs', () => {
  it('formats the first 12 hex digits in groups of four', () => {
    expect(formatParcelId(ITEM_ID)).toBe('7F3A-91C2-04BE');
  });

  it.each(['7F3A-91C2-04BE', ' 7f3a 91c2 04be ', '7F3A–91C2–04BE'])(
    'parses "%s"',
    text => {
      expect(parseParcelId(text)).toBe('7f3a91c204be');
    },
  );

  it.each(['', '7F3A-91C2', '7F3A-91C2-04BG', '7F3A-91C2-04BE-4'])(
    'rejects "%s"',
    text => {
      expect(parseParcelId(text)).toBeNull();
    },
  );

  it('does not match another item', () => {
    expect(matchesParcelId(ITEM_ID, '7f3a91c204bf')).toBe(false);
  });

  it('matches any item by its formatted ID and by its UUID', () => {
    fc.assert(
      fc.property(fc.uuid(), itemId =>
        [formatParcelId(itemId), itemId].every(text =>
          matchesParcelId(itemId, parseParcelId(text) ?? 'invalid'),
        ),
      ),
      {seed: 1970},
    );
  });
});
