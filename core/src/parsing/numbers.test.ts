import {parseNumberReadings} from './numbers';

describe('parseNumberReadings', () => {
  it.each([
    ['44,4268', 44.4268],
    ['330.000,50', 330000.5],
    ['330 000.5', 330000.5],
    ['330,000.50', 330000.5],
    ['330\u00a0000,5', 330000.5],
    ['1.250.000', 1250000],
    ['0,500', 0.5],
    [' −2.35 ', -2.35],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumberReadings(text)).toEqual([expected]);
  });

  it.each(['2.500', '2,500'])('returns both readings of %j', text => {
    expect(parseNumberReadings(text)).toEqual([2.5, 2500]);
  });

  it.each([
    '',
    'abc',
    '33O000',
    '1.2.3',
    '330.000.5',
    '33 00',
    '3.3E+05',
    '9'.repeat(400),
  ])('returns no reading of %j', text => {
    expect(parseNumberReadings(text)).toEqual([]);
  });
});
