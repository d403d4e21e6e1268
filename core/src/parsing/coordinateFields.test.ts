import {hasGridCoverage} from '../stereo70';
import {locatePair, parseCoordinateFields} from './coordinateFields';

function readFields(north: string, east = '') {
  const result = parseCoordinateFields({north, east});
  if (result.status !== 'read') {
    throw new Error(`Unreadable fields: ${result.fieldNames.join(', ')}`);
  }
  return {...result, ...locatePair(result.values)};
}

describe('parseCoordinateFields', () => {
  it('converts Stereo 70 to latitude and longitude', () => {
    const {point} = readFields('330000', '590000');
    expect(point?.lat).toBeCloseTo(44.4641122, 6);
    expect(point?.lon).toBeCloseTo(26.1295523, 6);
  });

  it.each([
    ['330.000,50', '590 000.5', [330000.5, 590000.5]],
    ['330.000', '590,000', [330000, 590000]],
    ['X: 330000 m', 'y=590000', [330000, 590000]],
    ['Y=590000', 'X=330000', [330000, 590000]],
    ['44,4268', '26.1025°', [44.4268, 26.1025]],
    ['44.426', '26,102', [44.426, 26.102]],
    [`44°30'00"N`, '26 15 00 E', [44.5, 26.25]],
    ['44 30', 'E 026° 15.000', [44.5, 26.25]],
  ])('reads %j and %j', (north, east, expected) => {
    expect(readFields(north, east).values).toEqual(expected);
  });

  it.each([
    [`44°30'00.0"N 26°15'00.0"E`, [44.5, 26.25]],
    ['44,4268 26,1025', [44.4268, 26.1025]],
    ['X=330000 Y=590000', [330000, 590000]],
    ['X 330000,00 · Y 590000,00', [330000, 590000]],
    ['44.4268000° · 26.1025000°', [44.4268, 26.1025]],
    ['(48.85, 2.35)', [48.85, 2.35]],
  ])('reads the pair %j from one field', (text, expected) => {
    expect(readFields(text).values).toEqual(expected);
  });

  it('returns both readings when the swapped axes are also in Romania', () => {
    expect(readFields('590000', '330000')).toMatchObject({
      point: {x70: 590000, y70: 330000},
      swappedPoint: {x70: 330000, y70: 590000},
    });
  });

  it('returns only the swapped reading when longitude precedes latitude', () => {
    expect(readFields('26.10', '44.43')).toMatchObject({
      point: null,
      swappedPoint: {lat: 44.43, lon: 26.1},
    });
  });

  it.each([
    ['48.85', '2.35'],
    ['44.4 S', '26.1 E'],
    ['44.4 N', '26.1 V'],
    ['199999', '950000'],
    ['330000', '26.1'],
  ])('returns no point for %j and %j', (north, east) => {
    expect(readFields(north, east)).toMatchObject({
      point: null,
      swappedPoint: null,
    });
  });

  it('returns a point without grid coverage for Belgrade', () => {
    const {point} = readFields('44.81', '20.46');
    expect(point && hasGridCoverage(point)).toBe(false);
  });

  it.each([
    ['33O000', '590000', ['north']],
    ['330 000', '', ['east']],
    ['44,4268', '', ['east']],
    [`44°61'00"`, 'abc', ['north', 'east']],
  ])('names the unreadable fields of %j and %j', (north, east, fieldNames) => {
    expect(parseCoordinateFields({north, east})).toEqual({
      status: 'unreadable',
      fieldNames,
    });
  });
});
