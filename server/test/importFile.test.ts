import fc from 'fast-check';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {z} from 'zod';

import {parseImportText, readImportFile} from '../src/csv/readImportFile';
import {writeTemporaryFile} from './support/temporaryFile';

const schema = z.object({
  cityName: z.string(),
  email: z.email(),
  note: z.string().optional(),
});

function parseValues(text: string) {
  return parseImportText(text, schema).map(({value}) => value);
}

test.each([
  ['commas', 'cityName,email\nHărman,a@x.example\n'],
  ['semicolons and CRLF', 'cityName;email\r\nHărman;a@x.example\r\n'],
  ['tabs', 'cityName\temail\nHărman\ta@x.example'],
  ['another header case', 'CITY NAME,E-mail\nHărman,a@x.example'],
  [
    'reordered and extra columns',
    'phone;email;city_name\n0700;a@x.example;Hărman',
  ],
  ['blank rows', '\ncityName;email\n;\n\nHărman;a@x.example\n;;\n'],
  [
    'a title row with commas',
    'Addresses, Brașov, 2026\ncityName;email\nHărman;a@x.example',
  ],
  ['spaces around cells', 'cityName, email\n Hărman , a@x.example '],
  ['quoted cells', '"cityName","email"\n"Hărman","a@x.example"'],
])('reads a file with %s', (_description, text) => {
  expect(parseValues(text)).toEqual([
    {cityName: 'Hărman', email: 'a@x.example'},
  ]);
});

test('ignores a byte order mark before a quoted header', async () => {
  const filePath = await writeTemporaryFile(
    '\uFEFF"cityName";email\nBod;a@x.example',
  );

  expect(await readImportFile(filePath, schema)).toEqual([
    {lineNumber: 2, value: {cityName: 'Bod', email: 'a@x.example'}},
  ]);
});

test('refuses a file that is not UTF-8', async () => {
  const filePath = await writeTemporaryFile(
    Buffer.from('cityName;email\nSânpetru;a@x.example', 'latin1'),
  );

  await expect(readImportFile(filePath, schema)).rejects.toThrow('CSV UTF-8');
});

test('counts title, blank and continued lines in a line number', () => {
  const text =
    'Title\n\ncityName,email\n"Vama\nBuzăului",a@x.example\nBod,nobody';

  expect(() => parseValues(text)).toThrow('Line 6: email "nobody" is invalid');
});

test.each([
  ['cityName,email\n,a@x.example', 'Line 2: cityName is empty'],
  [
    'cityName,email\nBod,a@x.example,b@x.example',
    'Line 2: expected 2 cells, found 3',
  ],
  [
    'cityName,email\n"Bod,a@x.example',
    'Line 2: a quotation mark is not closed',
  ],
  [
    'cityName,email,Email\nBod,a@x.example,b@x.example',
    'Line 1: column email is repeated',
  ],
  ['cityName,email', 'no data rows'],
  ['Bod,a@x.example', 'No header row with the columns cityName, email'],
])('refuses %j', (text, expectedMessage) => {
  expect(() => parseValues(text)).toThrow(expectedMessage);
});

test('reads back any cell text with any delimiter', () => {
  const cityName = fc.stringMatching(/^[a-z][a-zăș,;"\t\n ]*[a-z]$/);
  const rows = fc.array(
    fc.record({cityName, email: fc.constant('a@x.example')}),
    {minLength: 1},
  );

  fc.assert(
    fc.property(
      rows,
      fc.constantFrom(',', ';', '\t'),
      (expected, delimiter) => {
        expect(parseValues(Papa.unparse(expected, {delimiter}))).toEqual(
          expected,
        );
      },
    ),
    {seed: 1970},
  );
});
