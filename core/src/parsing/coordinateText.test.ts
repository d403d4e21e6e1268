import {createExportFile} from '../export';
import {LANGUAGES} from '../formatting';
import {convertToLatLon} from '../stereo70';
import {LIMITS} from '../validation';
import {parseCoordinateText} from './coordinateText';

const A = {x70: 330000.5, y70: 590000.25};
const B = {x70: 330040, y70: 590050};
const ROW_A = '1 330000.50 590000.25';
const ROW_B = '2 330040.00 590050.00';

const parseLines = (...lines: string[]) =>
  parseCoordinateText(lines.join('\n'));

describe('parseCoordinateText', () => {
  describe('one line', () => {
    it.each([
      ['330000.5 590000.25', undefined],
      ['X=330000,5 Y=590000,25', undefined],
      ['P1: Y = 590 000.25 m, X = 330 000.5 m', 'P1'],
      ['E 590000.25 N 330000.5', undefined],
      ['330000.5 N 590000.25 E 122.698', undefined],
      ['P1, 330000.500, 590000.250, 122.698', 'P1'],
      ['7;330.000,50;590.000,25;50,00', '7'],
      ['101 330 000.50 590 000.25 50.00', '101'],
      ['"Borna 2","330000,50","590000,25"', 'Borna 2'],
      ['Borna de hotar 330000,50 590000,25', 'Borna de hotar'],
      ['| 3 | 330000.50 | 590000.25 |', '3'],
      ['250001 330000.50 590000.25', '250001'],
      ['330000.5,590000.25,fântână', 'fântână'],
      ['512.30;330000.5;590000.25;P2', 'P2'],
      ['3.3000050e+05 5.9000025e+05', undefined],
      ['N1;330000.5;590000.25;E2', 'N1'],
      ['4\t330000.5\t590000.25\t45.5\t26.5', '4'],
    ])('reads the Stereo 70 row %j', (line, label) => {
      const {points, errors} = parseLines(line);
      expect(errors).toEqual([]);
      expect(points).toMatchObject([A]);
      expect(points[0].label).toBe(label);
    });

    it.each([
      `44°25'36.5"N 26°06'09.0"E`,
      `26°06′09,0″E 44°25′36,5″N`,
      `P1, 44°25'36.50000"N, 26°06'09.00000"E, 162.000`,
      `P1,"44°25'36.5""N","26°06'09.0""E"`,
      `P1, 44 25 36.5, 26 06 09.0, 162`,
      `44 25 36.5 N 26 06 09 E`,
      `N 44° 25.60833 E 026° 06.150`,
      '44,426806 26,1025',
      '44,426806, 26,1025',
      '45 44.426806N 26.1025E',
      'Lat: 44.426806 N, Long: 26.1025 E',
      'X=26.1025 Y=44.426806',
    ])('reads the geographic row %j', line => {
      const {points, errors} = parseLines(line);
      expect(errors).toEqual([]);
      expect(points[0].lat).toBeCloseTo(44.426806, 6);
      expect(points[0].lon).toBeCloseTo(26.1025, 6);
    });

    it.each([
      ['1 330000.50', 'unreadable_line'],
      ['1 33O000.50 590000.25', 'unreadable_line'],
      ['1;330000;;122.698', 'unreadable_line'],
      ['1,330000,50,590000,25', 'unreadable_line'],
      ['44,45,26,10', 'unreadable_line'],
      ['44 25.608 26 06.150', 'unreadable_line'],
      [`44°25'36"N 26° 06' O9"E`, 'unreadable_line'],
      [`44°75'36"N 26°06'09"E`, 'unreadable_line'],
      ['1;3.3E+05;5.9E+05', 'unreadable_line'],
      ['1,#N/A,590000.25,50.00', 'unreadable_line'],
      ['hello', 'unreadable_line'],
      ['1 330000 590000 5 330100 590100', 'ambiguous_line'],
      ['201 330 500 590 250', 'ambiguous_line'],
      ['48.85 2.35', 'outside_romania'],
      ['1 26.1025 44.4268 26.0', 'outside_romania'],
      ['1 33000.50 590000.25', 'outside_romania'],
    ])('reports %j as %s', (line, code) => {
      expect(parseLines(line)).toEqual({
        points: [],
        errors: [{lineNumber: 1, code}],
      });
    });
  });

  describe('tables', () => {
    it('skips the titles, side lengths and totals of a cadastral plan', () => {
      const result = parseLines(
        'INVENTAR DE COORDONATE',
        'Nr. cadastral 104523, UAT Sânpetru, 12.03.2024',
        'Sistem de proiecție Stereo 1970',
        'Nr. Pct.  Coordonate pct. de contur  Lungimi laturi',
        'X [m]  Y [m]  D(i,i+1)',
        '----------',
        ROW_A,
        '63.52',
        '',
        ROW_B,
        'S(1)=2000.00mp P=180.00m',
        'Suprafața totală măsurată = 250000.50 mp',
        'Total 660040.50 880050.25',
        'Întocmit: ing. topograf',
      );
      expect(result).toMatchObject({points: [A, B], errors: []});
    });

    it('reads a TransDatRO file', () => {
      const text =
        'PROIECT: test\r\nP1, 693771.731, 310723.518, 122.698\r\nENDF\r\n';
      expect(parseCoordinateText(text)).toMatchObject({
        points: [{label: 'P1', x70: 693771.731, y70: 310723.518}],
        errors: [],
      });
    });

    it.each(LANGUAGES)('reads the CSV export in language %s', language => {
      const vertices = [A, B].map(point => ({
        ...point,
        ...convertToLatLon(point),
        source: 'gps' as const,
        accuracyM: 3,
      }));
      const name = 'Lot "X"; 450000 550000, nord';
      const item = {
        id: '7f3a91c2-04be-4000-8000-000000000000',
        kind: 'parcel' as const,
        name,
        vertices,
      };
      expect(
        parseCoordinateText(createExportFile([item], 'csv', language).content),
      ).toMatchObject({
        points: [
          {label: '1', ...A},
          {label: '2', ...B},
        ],
        errors: [],
      });
    });

    it.each([
      'Nr. Y X',
      'Pct;E;N',
      'id,Easting,Northing',
      'Nr. X (Est) Y (Nord)',
      'Coordonate X, Y\nNr. Y [m] X [m]',
      'Y [m]\nX [m]',
      'Nr. Y X\nZona nord-est',
    ])('reads the easting first under the header %j', header => {
      expect(parseLines(header, '1 590000.25 330000.50')).toMatchObject({
        points: [A],
        errors: [],
      });
    });

    it('does not take directions in a sentence for a header', () => {
      expect(
        parseLines('Vecini: la est drum, la nord pădure', ROW_A).points,
      ).toMatchObject([A]);
    });

    it.each(['lon,lat', 'X,Y'])(
      'reads the longitude first under the header %j',
      header => {
        expect(parseLines(header, '26.1,44.4').points).toMatchObject([
          {lat: 44.4, lon: 26.1},
        ]);
      },
    );

    it('reverses the axis order on request', () => {
      const {points} = parseCoordinateText('1 590000.25 330000.50', {
        isSwapped: true,
      });
      expect(points).toMatchObject([A]);
    });

    it('names each unreadable line and keeps the others', () => {
      expect(
        parseLines(ROW_A, 'lipsă', '', ROW_B, '3 330040.00'),
      ).toMatchObject({
        points: [A, B],
        errors: [
          {lineNumber: 2, code: 'unreadable_line'},
          {lineNumber: 5, code: 'unreadable_line'},
        ],
      });
    });

    it('does not read the height and side length of a damaged row as degrees', () => {
      expect(parseLines(ROW_A, '2 33O040 590050 45.50 26.50')).toMatchObject({
        points: [A],
        errors: [{lineNumber: 2}],
      });
    });

    it('returns neither points nor errors for blank text', () => {
      expect(parseLines(' ', '')).toEqual({points: [], errors: []});
    });
  });

  describe('limits', () => {
    const createRows = (rowCount: number) => `${ROW_A}\n`.repeat(rowCount);

    it('reads the maximum number of points', () => {
      const {points} = parseCoordinateText(
        createRows(LIMITS.pointsPerCoordinateFile),
      );
      expect(points).toHaveLength(LIMITS.pointsPerCoordinateFile);
    });

    it.each([
      ['too_many_points', createRows(LIMITS.pointsPerCoordinateFile + 1)],
      ['not_a_table', 'Lorem ipsum\n'.repeat(101)],
      ['text_too_large', 'x'.repeat(LIMITS.coordinateFileBytes + 1)],
      ['unsupported_encoding', [...ROW_A].join('\0')],
    ])('refuses the whole text with %s', (code, text) => {
      expect(parseCoordinateText(text)).toMatchObject({
        points: [],
        errors: [{code}],
      });
    });
  });
});
