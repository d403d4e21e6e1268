import fc from 'fast-check';

import {
  createSearchMatcher,
  foldSearchText,
  formatAccuracy,
  formatArea,
  formatAreaUncertainty,
  formatCompactArea,
  formatDistance,
  formatHectares,
  formatLatLon,
  formatLength,
  formatNumber,
  formatStereo70Point,
} from '.';

describe('number formatting', () => {
  it('writes a 50 × 40 m parcel with Romanian separators', () => {
    expect(formatArea(2000, 'ro')).toBe('2.000 m²');
    expect(formatHectares(2000, 'ro')).toBe('0,20 ha');
    expect(formatLength(180, 'ro')).toBe('180,0 m');
  });

  it('writes a 50 × 40 m parcel with English separators', () => {
    expect(formatArea(2000, 'en')).toBe('2,000 m²');
    expect(formatHectares(2000, 'en')).toBe('0.20 ha');
    expect(formatLength(180, 'en')).toBe('180.0 m');
  });

  it.each([
    ['ro', 'ro-RO'],
    ['en', 'en-US'],
  ] as const)('agrees with Intl in %s', (language, locale) => {
    const reference = new Intl.NumberFormat(locale, {minimumFractionDigits: 2});
    fc.assert(
      fc.property(fc.integer(), hundredths => {
        const value = hundredths / 100;
        expect(formatNumber(value, language, 2)).toBe(reference.format(value));
      }),
      {seed: 1},
    );
  });

  it('omits the sign of a value that rounds to zero', () => {
    expect(formatNumber(-0.04, 'en', 1)).toBe('0.0');
  });

  it('does not show a small parcel as zero hectares', () => {
    expect(formatHectares(40, 'en')).toBe('0.0040 ha');
  });

  it.each([
    [9999, '9,999 m²'],
    [9999.6, '1.00 ha'],
    [18400, '1.84 ha'],
  ])('writes %d m² compactly as %s', (areaM2, expected) => {
    expect(formatCompactArea(areaM2, 'en')).toBe(expected);
  });

  it.each([
    [127, '±130 m²'],
    [1188, '±1,200 m²'],
    [0.2, '±1 m²'],
  ])('rounds an uncertainty of %d m² to %s', (uncertaintyM2, expected) => {
    expect(formatAreaUncertainty(uncertaintyM2, 'en')).toBe(expected);
  });

  it.each([
    [36.2, '36 m'],
    [999.6, '1.0 km'],
    [99_960, '100 km'],
  ])('writes a distance of %d m as %s', (distanceM, expected) => {
    expect(formatDistance(distanceM, 'en')).toBe(expected);
  });

  it.each([
    [20.4, '±21 m'],
    [3.0000000000000004, '±3 m'],
  ])('rounds an accuracy of %d m up to %s', (accuracyM, expected) => {
    expect(formatAccuracy(accuracyM, 'en')).toBe(expected);
  });

  it('writes coordinates without group separators', () => {
    expect(formatStereo70Point({x70: 469388.414, y70: 550031}, 'ro')).toBe(
      'X 469388,41 · Y 550031,00',
    );
    expect(formatLatLon({lat: 45.722725, lon: 25.6}, 'en')).toBe(
      '45.7227250° · 25.6000000°',
    );
  });
});

describe('search', () => {
  it.each(['pasune tantareni', 'PĂŞUNE', 'țânț păș', ''])(
    'finds "Pășune Țânțăreni" with "%s"',
    query => {
      const isMatch = createSearchMatcher(query);
      expect(isMatch(foldSearchText('Pășune Țânțăreni'))).toBe(true);
    },
  );

  it('treats a hyphen as a space', () => {
    expect(foldSearchText(' Cluj-Napoca ')).toBe('cluj napoca');
  });

  it('requires every word of the query', () => {
    expect(createSearchMatcher('pasune deal')('pasune vale')).toBe(false);
  });
});
