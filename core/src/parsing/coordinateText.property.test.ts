import fc from 'fast-check';

import {parseCoordinateText, type LabelledPoint} from './coordinateText';

const PARAMETERS = {seed: 1970, numRuns: 500};

type Values = [north: number, east: number];
type Formatter = (value: number, axisIndex: number) => string;

const formatDecimal =
  (digits: number, mark: string, group = ''): Formatter =>
  value =>
    value
      .toFixed(digits)
      .replace('.', mark)
      .replace(/^(\d{3})(?=\d{3})/, `$1${group}`);

/** `value` is a whole number of hundredths of an arc second. */
const formatSexagesimal =
  (
    [degreeMark, minuteMark, secondMark]: string[],
    hemispheres = '',
  ): Formatter =>
  (value, axisIndex) => {
    const total = Math.round(value * 360_000);
    const degrees = Math.floor(total / 360_000);
    const minutes = String(Math.floor(total / 6000) % 60).padStart(2, '0');
    const seconds = ((total % 6000) / 100).toFixed(2);
    return `${degrees}${degreeMark}${minutes}${minuteMark}${seconds}${secondMark}${hemispheres.charAt(axisIndex)}`;
  };

const addAxisNames =
  (format: Formatter, names: string[]): Formatter =>
  (value, axisIndex) =>
    `${names[axisIndex]}${format(value, axisIndex)}`;

const createRange = (min: number, max: number, stepsPerUnit: number) =>
  fc
    .integer({min: min * stepsPerUnit, max: max * stepsPerUnit})
    .map(step => step / stepsPerUnit);

const createStereo70Values = (stepsPerMetre: number) =>
  fc.tuple(
    createRange(200_000, 800_000, stepsPerMetre),
    createRange(100_000, 900_000, stepsPerMetre),
  );

const STEREO70 = {
  keys: ['x70', 'y70'] as const,
  tolerance: 1e-6,
  headers: [
    ['X', 'Y'],
    ['Nord', 'Est'],
    ['X (North) [m]', 'Y (East) [m]'],
  ],
  values: createStereo70Values(100),
};
const DEGREES = {
  keys: ['lat', 'lon'] as const,
  tolerance: 1e-7,
  headers: [
    ['lat', 'lon'],
    ['Latitudine', 'Longitudine'],
  ],
  values: fc.tuple(createRange(44, 48, 360_000), createRange(21, 29, 360_000)),
};

const NOTATIONS = [
  ...[
    formatDecimal(2, '.'),
    formatDecimal(3, '.'),
    formatDecimal(3, ','),
    formatDecimal(2, ',', '.'),
    formatDecimal(2, '.', ','),
    formatDecimal(2, '.', ' '),
    formatDecimal(3, ',', '\u00a0'),
    addAxisNames(formatDecimal(2, '.'), ['X=', 'Y=']),
    addAxisNames(formatDecimal(2, ',', '.'), ['N: ', 'E: ']),
  ].map(format => ({...STEREO70, format})),
  ...[formatDecimal(0, '.'), formatDecimal(0, '.', '.')].map(format => ({
    ...STEREO70,
    values: createStereo70Values(1),
    format,
  })),
  ...[
    formatDecimal(7, '.'),
    formatDecimal(7, ','),
    addAxisNames(formatDecimal(7, '.'), ['lat ', 'lon ']),
    formatSexagesimal(['°', "'", '"']),
    formatSexagesimal(['° ', '′ ', '″ '], 'NE'),
    formatSexagesimal([' ', ' ', ' '], 'NE'),
  ].map(format => ({...DEGREES, format})),
];

const tableArbitrary = fc.constantFrom(...NOTATIONS).chain(notation =>
  fc.record({
    notation: fc.constant(notation),
    rows: fc.array(
      fc.record({values: notation.values, length: createRange(1, 999, 1000)}),
      {minLength: 1, maxLength: 6},
    ),
    separator: fc.constantFrom(' ', '   ', '\t', ';', '; ', ',', ', ', ' | '),
    labelPrefix: fc.constantFrom(null, '', 'P', 'Borna '),
    firstNumber: fc.constantFrom(1, 24, 44, 328),
    hasLengthColumn: fc.boolean(),
    hasTitleAndTotal: fc.boolean(),
    header: fc.option(
      fc.record({
        names: fc.constantFrom(...notation.headers),
        isEastFirst: fc.boolean(),
      }),
    ),
    lineEnding: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  }),
);
type Table =
  typeof tableArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function getLabel(table: Table, rowIndex: number): string | undefined {
  return table.labelPrefix === null
    ? undefined
    : `${table.labelPrefix}${table.firstNumber + rowIndex}`;
}

/** `editValues` can damage the two coordinate cells of a row. */
function writeTable(
  table: Table,
  editValues = (cells: string[], _rowIndex: number) => cells,
): string {
  const orderAxes = (cells: string[]) =>
    table.header?.isEastFirst ? [...cells].reverse() : cells;
  const quoteCell = (cell: string) =>
    table.separator === ',' && cell.includes(',') ? `"${cell}"` : cell;
  const joinCells = (cells: (string | undefined)[]) =>
    cells
      .flatMap(cell => (cell === undefined ? [] : quoteCell(cell)))
      .join(table.separator);
  const decimalMark = table.notation.format(200_000, 0).includes('200.000')
    ? ','
    : '.';
  const rows = table.rows.map(({values, length}, rowIndex) =>
    joinCells([
      getLabel(table, rowIndex),
      ...orderAxes(editValues(values.map(table.notation.format), rowIndex)),
      table.hasLengthColumn
        ? length.toFixed(3).replace('.', decimalMark)
        : undefined,
    ]),
  );
  const lines = table.header
    ? [joinCells(['Nr.', ...orderAxes(table.header.names)]), ...rows]
    : rows;
  const title = 'Inventar de coordonate Stereo 70';
  return (
    table.hasTitleAndTotal ? [title, ...lines, 'S = 2.000 mp'] : lines
  ).join(table.lineEnding);
}

function isSamePoint(
  point: LabelledPoint,
  values: Values,
  {keys, tolerance}: Table['notation'],
): boolean {
  return keys.every(
    (key, index) => Math.abs(point[key] - values[index]) <= tolerance,
  );
}

describe('parseCoordinateText properties', () => {
  it('reads back every documented format', () => {
    fc.assert(
      fc.property(tableArbitrary, table => {
        const text = writeTable(table);
        const {points, errors} = parseCoordinateText(text);
        expect({text, errors}).toEqual({text, errors: []});
        expect(points.map(point => point.label)).toEqual(
          table.rows.map((_, index) => getLabel(table, index)),
        );
        expect(
          points.filter(
            (point, index) =>
              !isSamePoint(point, table.rows[index].values, table.notation),
          ),
        ).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('reports a damaged row and never returns a wrong point', () => {
    const replaceDigit =
      (replacement: string) => (cell: string, digitIndex: number) => {
        const positions = [...cell.matchAll(/\d/g)].map(match => match.index);
        const position = positions[digitIndex % positions.length];
        return cell.slice(0, position) + replacement + cell.slice(position + 1);
      };
    const damageArbitrary = fc.record({
      apply: fc.constantFrom(
        replaceDigit('O'),
        replaceDigit('l'),
        replaceDigit('\ufffd'),
        () => '',
        () => '#N/A',
      ),
      rowIndex: fc.nat(),
      axisIndex: fc.nat(1),
      digitIndex: fc.nat(),
    });
    fc.assert(
      fc.property(tableArbitrary, damageArbitrary, (table, damage) => {
        const damagedRowIndex = damage.rowIndex % table.rows.length;
        const text = writeTable(table, (cells, rowIndex) =>
          cells.map((cell, axisIndex) =>
            rowIndex === damagedRowIndex && axisIndex === damage.axisIndex
              ? damage.apply(cell, damage.digitIndex)
              : cell,
          ),
        );
        const {points, errors} = parseCoordinateText(text);
        const intactRows = table.rows.filter(
          (_, index) => index !== damagedRowIndex,
        );
        expect({
          text,
          errorCount: errors.length,
          pointCount: points.length,
        }).toEqual({text, errorCount: 1, pointCount: intactRows.length});
        expect(
          points.filter(
            (point, index) =>
              !isSamePoint(point, intactRows[index].values, table.notation),
          ),
        ).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('returns a point or an error for any text that is not blank', () => {
    const unit = fc.constantFrom(
      ...`0123456789 .,;\t\n°'"=XYNE-`,
      '330000',
      '44.5',
      '26.5',
    );
    fc.assert(
      fc.property(fc.string({unit, maxLength: 60, size: 'max'}), text => {
        const {points, errors} = parseCoordinateText(text);
        expect(points.length + errors.length > 0).toBe(text.trim() !== '');
      }),
      PARAMETERS,
    );
  });
});
