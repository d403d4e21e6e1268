import {formatCity} from './formatCity';

it.each([
  ['Sânpetru', 'BV', 'Sânpetru, Brașov'],
  ['Cluj-Napoca', 'CJ', 'Cluj-Napoca, Cluj'],
  ['Brașov', 'BV', 'Brașov'],
  ['București Sectorul 2', 'B', 'București Sectorul 2'],
  [null, null, null],
])('formats %s in county %s as %s', (cityName, countyCode, expected) => {
  expect(formatCity({cityName, countyCode})).toBe(expected);
});
