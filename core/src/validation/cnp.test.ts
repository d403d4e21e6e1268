import fc from 'fast-check';

import {isValidCnp} from './cnp';

describe('isValidCnp', () => {
  it.each(['1800101120017', '7860315400011', '6010720700016'])(
    'accepts %s',
    cnp => {
      expect(isValidCnp(cnp)).toBe(true);
    },
  );

  it('expects the control digit 1 for a remainder of 10', () => {
    expect(isValidCnp('1800101120051')).toBe(true);
    expect(isValidCnp('1800101120050')).toBe(false);
  });

  it('ignores spaces', () => {
    expect(isValidCnp(' 1 800101 12001\u00a07 ')).toBe(true);
  });

  it.each([
    '',
    '180010112001',
    '18001011200170',
    '180010112001x',
    '1800101120018',
  ])('rejects "%s"', cnp => {
    expect(isValidCnp(cnp)).toBe(false);
  });

  it('accepts exactly one control digit for any 12 digits', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{12}$/), prefix => {
        expect(
          [...'0123456789'].filter(digit => isValidCnp(prefix + digit)),
        ).toHaveLength(1);
      }),
      {seed: 1970},
    );
  });
});
