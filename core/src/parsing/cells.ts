import Papa from 'papaparse';

export interface SplitLine {
  cells: string[];
  /** Spaces can also occur inside a value or a name, so such cells are less certain. */
  isSplitAtSpaces: boolean;
}

const DELIMITERS = ['\t', ';', '|', ','];
const LOOSE_SEPARATOR = / ?[\t;|/·] ?| - | ?, | /;
const QUOTED_CELL = /(?:^|[\t;,])"/;

/** Removes brackets, quotes and the prefixes with which spreadsheets keep a cell as text. */
function unwrapCell(cell: string): string {
  return cell
    .trim()
    .replace(/^(?:="|['"])(.*?)"?$/, '$1')
    .replace(/^[([](?=\d)|(?<=^[([]?[\d.,]{1,30})[)\],;]{1,2}$/g, '');
}

function parseCsvLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, {delimiter}).data[0] ?? [];
}

/**
 * Returns the possible splits of `line`: at each delimiter in order of first occurrence, since a
 * later one can be a decimal mark or part of a name, and then at spaces.
 */
export function splitLine(line: string): SplitLine[] {
  const delimitedSplits = DELIMITERS.filter(delimiter =>
    line.includes(delimiter),
  )
    .sort((first, second) => line.indexOf(first) - line.indexOf(second))
    .map(delimiter => ({
      cells: parseCsvLine(line, delimiter).map(unwrapCell),
      isSplitAtSpaces: false,
    }));
  const words = line
    .split(LOOSE_SEPARATOR)
    .map(unwrapCell)
    .filter(word => word !== 'm');
  return [...delimitedSplits, {cells: words, isSplitAtSpaces: true}];
}

/** Rewrites a CSV line with quoted cells as tab-separated text; other lines are unchanged. */
export function removeCsvQuotes(line: string): string {
  if (!QUOTED_CELL.test(line)) {
    return line;
  }
  const delimiter =
    ['\t', ';'].find(candidate => line.includes(candidate)) ?? ',';
  return parseCsvLine(line, delimiter).join('\t');
}
