import {createCitySearch} from './citySearch';

const CITIES = [
  {siruta: '1', name: 'Bod', countyCode: 'BV', officeEmail: null},
  {siruta: '2', name: 'Brașov', countyCode: 'BV', officeEmail: null},
  {siruta: '3', name: 'Cluj-Napoca', countyCode: 'CJ', officeEmail: null},
];

it.each([
  ['', ['Cluj-Napoca', 'Bod', 'Brașov']],
  ['brasov', ['Brașov', 'Bod']],
  ['cluj napoca', ['Cluj-Napoca']],
  ['bod cluj', []],
])('orders the cities for %j with Cluj preferred', (query, expectedNames) => {
  const searchCities = createCitySearch(CITIES, 'CJ');
  expect(searchCities(query).map(city => city.name)).toEqual(expectedNames);
});
